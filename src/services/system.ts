import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, Linking, Platform, Share } from 'react-native';
import type { ColorScheme } from '../config/theme';
import type { EventTimes } from '../domain/calendarEvent';

export interface CalendarEvent extends EventTimes {
  title: string;
  location: string;
  notes: string;
}

/** What the app hands to the operating system or to other apps. */
export interface SystemService {
  platform: 'ios' | 'android';
  canOpenUrl(url: string): Promise<boolean>;
  openUrl(url: string): Promise<void>;
  openWebsite(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  addCalendarEvent(event: CalendarEvent): Promise<void>;
  /** Themes the keyboard and system dialogs. Null follows the device. */
  setColorScheme(scheme: ColorScheme | null): void;
}

export const deviceSystem: SystemService = {
  platform: Platform.OS === 'android' ? 'android' : 'ios',
  canOpenUrl: (url) => Linking.canOpenURL(url),
  openUrl: (url) => Linking.openURL(url),
  async openWebsite(url) {
    await openBrowserAsync(url);
  },
  openAppSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  async addCalendarEvent(event) {
    // From iOS 17, and on Android, the system dialog needs no permission.
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) {
      await requestCalendarPermissionsAsync();
    }
    await createEventInCalendarAsync(event);
  },
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified'),
};
