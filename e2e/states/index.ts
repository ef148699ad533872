import { filterStates } from './filterStates.js';
import { mapStates } from './mapStates.js';
import { matchStates } from './matchStates.js';
import { placeStates } from './placeStates.js';
import type { OpenState, ScreenStates } from './screenState.js';
import { searchStates } from './searchStates.js';
import { settingsStates } from './settingsStates.js';
import { stadiumStates } from './stadiumStates.js';
import { tripStates } from './tripStates.js';

function disableMap(states: ScreenStates): ScreenStates {
  const entries = Object.entries(states).map(([name, openState]): [string, OpenState] => [
    name,
    async (drivers) => {
      await drivers.device.disableWebGl();
      return openState(drivers);
    },
  ]);
  return Object.fromEntries(entries);
}

/** Every screen and state. The accessibility audit and the screenshots both use this list. */
export const SCREEN_STATES: ScreenStates = {
  ...mapStates,
  ...disableMap({
    ...searchStates,
    ...filterStates,
    ...stadiumStates,
    ...matchStates,
    ...tripStates,
    ...placeStates,
    ...settingsStates,
  }),
};
