import { createCrashEvent, installCrashHandler } from './crashReports';

function buildError(message: string, ...frames: string[]): Error {
  const stack = [`TypeError: ${message}`, ...frames.map((frame) => `    at ${frame}`)].join('\n');
  return Object.assign(new TypeError(message), { stack });
}

describe('createCrashEvent', () => {
  it('keeps function names and positions, without the message or URLs', () => {
    const error = buildError(
      'GET /v1/search?q=madrid failed',
      'renderRow (address at index.android.bundle:1:48213)',
      'anonymous (http://localhost:8081/index.bundle?lat=51.5:20:7)',
      'forEach (native)',
    );

    expect(createCrashEvent(error, true)).toEqual({
      name: 'crash',
      errorName: 'TypeError',
      isFatal: true,
      stackFrames: ['renderRow:1:48213', 'anonymous:20:7'],
    });
  });

  it('takes no frame from the message', () => {
    expect(
      createCrashEvent(buildError('No results\n    at madrid (x:51:5)'), false).stackFrames,
    ).toEqual([]);
  });

  it('keeps 12 frames', () => {
    const error = buildError('Overflow', ...Array(50).fill('recurse (bundle:1:1)'));

    expect(createCrashEvent(error, false).stackFrames).toHaveLength(12);
  });

  it.each([
    ['a thrown string', 'search for madrid'],
    ['null', null],
    ['an error whose name is free text', Object.assign(new Error(), { name: 'near madrid' })],
  ])('reports %s as a plain Error', (_, error) => {
    const event = createCrashEvent(error, false);

    expect(event.errorName).toBe('Error');
    expect(JSON.stringify(event)).not.toContain('madrid');
  });
});

describe('installCrashHandler', () => {
  const error = new Error();

  function crashApp(track) {
    jest.useFakeTimers();
    const defaultHandler = jest.fn();
    const errorUtils = { getGlobalHandler: () => defaultHandler, setGlobalHandler: jest.fn() };
    installCrashHandler(errorUtils, { track, setEnabled: jest.fn() });
    errorUtils.setGlobalHandler.mock.lastCall[0](error, true);
    return defaultHandler;
  }

  it('runs the default handler once the report is stored', async () => {
    const defaultHandler = crashApp(() => new Promise((resolve) => setTimeout(resolve, 50)));

    await jest.advanceTimersByTimeAsync(49);
    expect(defaultHandler).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(defaultHandler).toHaveBeenCalledWith(error, true);
  });

  it('runs the default handler when the write never finishes', async () => {
    const defaultHandler = crashApp(() => new Promise(() => {}));

    await jest.advanceTimersByTimeAsync(1000);

    expect(defaultHandler).toHaveBeenCalledTimes(1);
  });
});
