import { expect, type Locator, type Page } from '@playwright/test';

import { waitUntilLayoutIsStable } from './appearance.js';
import { LONDON } from './places.js';
import { createStorageItems, type StoredState } from './storedState.js';
import { ANY_TEXT, escapeRegExp, loadTranslations } from './translations.js';

type TabName = 'Map' | 'Search' | 'Trip' | 'Places' | 'Settings';

/** What a user can see and do. Methods that take a `key` take a translation key. */
export class App {
  readonly t;
  readonly createPattern;

  constructor(
    readonly page: Page,
    locale: string,
  ) {
    ({ t: this.t, createPattern: this.createPattern } = loadTranslations(locale));
  }

  /** Opens `path` with nothing stored. */
  async launchFreshInstall(path = '/'): Promise<void> {
    await this.page.goto(path);
  }

  /** Opens the app as a returning user, by default one whose anchor is London. */
  async launch({ path = '/', ...state }: StoredState & { path?: string } = {}): Promise<void> {
    await this.page.addInitScript(
      (items) => {
        if (localStorage.getItem('settings') === null) Object.assign(localStorage, items);
      },
      createStorageItems({ anchor: LONDON, ...state }),
    );
    await this.page.goto(path);
  }

  /** Like `launch`, and waits for the Map's list. */
  async launchWithMatches(state: StoredState = {}): Promise<void> {
    await this.launch(state);
    await expect(this.matchRows.first()).toBeVisible();
  }

  async relaunch(): Promise<void> {
    await this.page.goto('/');
  }

  getButton(key: string, values?: Record<string, string>): Locator {
    return this.page.getByRole('button', { name: this.t(key, values), exact: true });
  }

  getRadio(key: string): Locator {
    return this.page.getByRole('radio', { name: this.t(key), exact: true });
  }

  getHeading(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getText(key: string, values: Record<string, string> = {}): Locator {
    return this.page.getByText(this.createPattern(key, values)).filter({ visible: true });
  }

  /** A list row, by the start of its label. */
  getRow(labelStart: string): Locator {
    return this.page.getByRole('button', { name: new RegExp(`^${escapeRegExp(labelStart)}`) });
  }

  getTab(name: TabName): Locator {
    return this.page.getByRole('tab', { name: this.createPattern(`tabs.${name}`, {}) });
  }

  getDay(date: string): Locator {
    return this.page.getByTestId(`day-${date}`);
  }

  get dialog(): Locator {
    return this.page.getByRole('dialog');
  }

  get skeleton(): Locator {
    return this.page.getByRole('progressbar', { name: this.t('common.loading') });
  }

  /** The role excludes the rows of screens that are mounted but not on display. */
  get matchRows(): Locator {
    return this.page.getByRole('button').and(this.page.getByTestId('match-row'));
  }

  get placeRows(): Locator {
    return this.page.getByTestId('place-row');
  }

  get tripLegs(): Locator {
    return this.page.getByTestId('trip-leg');
  }

  /** The header of the Map's sheet, which counts the matches. */
  get listHeader(): Locator {
    return this.page.getByRole('button').and(this.page.locator('[aria-expanded]'));
  }

  get offlineBanner(): Locator {
    return this.getText('map.offlineBanner', { relativeTime: ANY_TEXT });
  }

  /** `home` is the home club's short name. */
  getMatchRow(home: string): Locator {
    const name = this.createPattern('match.teams', { home, away: ANY_TEXT });
    return this.matchRows.and(this.page.getByRole('button', { name }));
  }

  /** The spoken labels of the mounted match rows. */
  getMatchLabels(): Promise<string[]> {
    return this.matchRows.evaluateAll((rows) => rows.map((row) => row.ariaLabel ?? ''));
  }

  async press(key: string, values?: Record<string, string>): Promise<void> {
    await this.getButton(key, values).click();
  }

  async openTab(name: TabName): Promise<void> {
    await this.getTab(name).click();
  }

  /** A press before a sheet has risen would make Playwright scroll the sheet's container. */
  async waitForSheet(): Promise<void> {
    await expect(this.dialog.getByRole('heading').first()).toBeInViewport();
    await waitUntilLayoutIsStable(this.page);
  }

  async expandList(): Promise<void> {
    // The sheet mounts below the screen, and ignores presses until it has been measured.
    await expect(this.listHeader).toBeInViewport();
    await waitUntilLayoutIsStable(this.page);
    if ((await this.listHeader.getAttribute('aria-expanded')) === 'true') return;
    await this.listHeader.click();
    await expect(this.listHeader).toHaveAttribute('aria-expanded', 'true');
  }

  /** Types into the search field on display. */
  async search(text: string): Promise<void> {
    await this.page.getByRole('searchbox').fill(text);
  }

  /** Starts on the Map. */
  async openMatch(home: string): Promise<void> {
    await this.expandList();
    await this.getMatchRow(home).click();
    await expect(this.getText('match.notice')).toBeVisible();
  }

  /** Starts on the Map and ends on the Trip tab. */
  async planTrip(...homeClubs: string[]): Promise<void> {
    for (const home of homeClubs) {
      await this.openMatch(home);
      await this.press('match.addToTrip');
      await expect(this.getButton('match.removeFromTrip')).toBeVisible();
      await this.press('common.back');
    }
    await this.openTab('Trip');
  }
}
