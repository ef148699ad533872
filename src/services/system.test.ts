import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, Linking, Platform, Share } from 'react-native';
import { deviceSystem } from './system';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const LINK = 'https://floodlit.example/stadium/s1';
const EVENT = {
  title: 'Arsenal v Chelsea',
  location: 'London',
  notes: '',
  startDate: new Date(0),
  endDate: new Date(0),
  allDay: true,
};

const setSystemVersion = (version: string) =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

describe('deviceSystem', () => {
  it('names the platform', () => {
    expect(deviceSystem.platform).toBe(Platform.OS);
  });

  it.each([
    ['openWebsite', openBrowserAsync],
    ['copyText', setStringAsync],
    ['openUrl', Linking.openURL],
    ['canOpenUrl', Linking.canOpenURL],
  ])('passes the argument of %s to the platform', async (method, nativeFunction) => {
    await deviceSystem[method](LINK);

    expect(nativeFunction).toHaveBeenCalledWith(LINK);
  });

  it('shares a link as the message, because Android ignores the url field', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await deviceSystem.shareText(LINK);

    expect(Share.share).toHaveBeenCalledWith({ message: LINK });
  });

  it('opens the calendar dialog without a permission request on a current system', async () => {
    setSystemVersion('17.0');

    await deviceSystem.addCalendarEvent(EVENT);

    expect(createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  });

  it('requests the calendar permission only on iOS before 17', async () => {
    setSystemVersion('16.4');

    await deviceSystem.addCalendarEvent(EVENT);

    expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  it('returns the colour scheme to the device for null', () => {
    jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

    deviceSystem.setColorScheme(null);

    expect(Appearance.setColorScheme).toHaveBeenCalledWith('unspecified');
  });
});
