import type { Locator } from '@playwright/test';

import type { Drivers } from '../support/test.js';

/** Brings a new page into one state. Returns an element that only this state shows. */
export type OpenState = (drivers: Drivers) => Promise<Locator>;

/** By the name of the state, which is also the name of its screenshot. */
export type ScreenStates = Record<string, OpenState>;
