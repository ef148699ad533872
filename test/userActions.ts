import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getMapProps } from './FakeMapView';

const SEARCH_DEBOUNCE_MS = 250;
const MAX_SETTLE_ROUND_COUNT = 4;

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // A render can start a request whose response causes the next render.
  for (let round = 0; round < MAX_SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Runs `action`, then every request, write and render that follows from it without a delay. */
export async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => void action());
  await advanceTime(0);
}

export async function press(label: string | RegExp): Promise<void> {
  const element = screen.getByLabelText(label);
  await runAndSettle(() => fireEvent.press(element));
}

/** Presses the row whose spoken label starts with `title`. */
export function pressRow(title: string): Promise<void> {
  return press(new RegExp(`^${title},`));
}

export async function openTab(name: string): Promise<void> {
  const tab = screen.getAllByLabelText(new RegExp(`^${name}(,|$)`)).at(-1);
  await runAndSettle(() => fireEvent.press(tab));
}

export async function typeText(text: string, field = screen.getByRole('searchbox')) {
  await runAndSettle(() => fireEvent.changeText(field, text));
}

export async function searchFor(text: string): Promise<void> {
  await openTab('Search');
  await typeText(text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

export async function pressPins(...stadiums: { id: string }[]): Promise<void> {
  await runAndSettle(() => getMapProps().onStadiumsPress(stadiums.map(({ id }) => id)));
}

export async function slideDistanceTo(radiusKm: number): Promise<void> {
  const slider = screen.getByTestId('distance-slider', { includeHiddenElements: true });
  await runAndSettle(() => fireEvent(slider, 'valueChange', radiusKm));
}

export async function applyDistance(radiusKm: number): Promise<void> {
  await press('Filters');
  await slideDistanceTo(radiusKm);
  await press('Apply');
}

/** Non-breaking spaces become spaces. */
export function listLabels(testId: string): string[] {
  return screen
    .queryAllByTestId(testId)
    .map((element) => element.props.accessibilityLabel.replace(/\u00a0/g, ' '));
}

/** The match rows on display, as "Home v Away". */
export function listMatches(): string[] {
  return listLabels('match-row').map((label) => label.split(',')[0]);
}

/** The visible text of each element with `testId`, its lines joined by " | ". */
export function listTexts(testId: string): string[] {
  return screen.queryAllByTestId(testId).map((element) =>
    within(element)
      .getAllByText(/./)
      .map((text) => text.children.join('').replace(/\u00a0/g, ' '))
      .join(' | '),
  );
}
