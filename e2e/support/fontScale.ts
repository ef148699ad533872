/**
 * Runs in the page: scales text as a phone's text size setting does. react-native-web keeps
 * `maxFontSizeMultiplier` and `allowFontScaling` out of the DOM, so they are read from React's fibers.
 */
export function emulateFontScale(fontScale: number): void {
  interface Fiber {
    return: Fiber | null;
    memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
  }

  function getScale(element: HTMLElement): number {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function scaleNewTexts(): void {
    // react-native-web gives each outermost Text a `dir`; nested ones have sizes of their own.
    const elements = document.querySelectorAll<HTMLElement>(
      ':is(div[dir], h1, input, span):not([data-is-scaled])',
    );
    const measurements = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, sizes: { 'font-size': fontSize, 'line-height': lineHeight } };
    });
    for (const { element, sizes } of measurements) {
      element.dataset.isScaled = 'true';
      for (const [property, size] of Object.entries(sizes)) {
        if (!size.endsWith('px')) continue;
        element.style.setProperty(property, `${parseFloat(size) * getScale(element)}px`);
      }
    }
  }

  localStorage.setItem('preview.fontScale', String(fontScale));
  new MutationObserver(scaleNewTexts).observe(document, { childList: true, subtree: true });
}
