import { expect, type Page } from '@playwright/test';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

export type ColorScheme = (typeof COLOR_SCHEMES)[number];

const BACKGROUND_COLORS = { light: 'rgb(245, 244, 241)', dark: 'rgb(20, 24, 28)' };
const STABLE_FRAME_COUNT = 5;

/** Waits until no element has moved or faded for several frames. */
export async function waitUntilLayoutIsStable(page: Page): Promise<void> {
  await page.evaluate(async (requiredFrameCount) => {
    // A spinner rotates forever.
    const selector = 'div:not([role="progressbar"] *)';
    const measureLayout = () =>
      [...document.querySelectorAll<HTMLElement>(selector)]
        .map((element) => [element.getBoundingClientRect().y, element.style.opacity])
        .join();

    let previousLayout = '';
    for (let frameCount = 0; frameCount < requiredFrameCount;) {
      await new Promise(requestAnimationFrame);
      const layout = measureLayout();
      frameCount = layout === previousLayout ? frameCount + 1 : 0;
      previousLayout = layout;
    }
  }, STABLE_FRAME_COUNT);
}

/** Changes the system's theme, and waits until the app has followed. */
export async function switchColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  const findScreenBackground = () =>
    [...document.querySelectorAll('div')]
      .map((element) => getComputedStyle(element).backgroundColor)
      .find((color) => color.startsWith('rgb('));
  await expect.poll(() => page.evaluate(findScreenBackground)).toBe(BACKGROUND_COLORS[colorScheme]);
  await waitUntilLayoutIsStable(page);
}
