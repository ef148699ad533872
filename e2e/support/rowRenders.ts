import type { Page } from '@playwright/test';

/** Returns a function that counts the match rows that have rendered again since this call. */
export async function observeRowRenders(page: Page): Promise<() => Promise<number>> {
  // React replaces the props object that it keeps on a DOM node whenever it renders that node.
  const counter = await page.evaluateHandle(() => {
    const getProps = (row: Element): unknown =>
      Object.entries(row).find(([key]) => key.startsWith('__reactProps$'))?.[1];
    const rows = [...document.querySelectorAll('[data-testid="match-row"]')];
    const initialProps = rows.map(getProps);
    if (!initialProps[0]) throw new Error('The first match row has no React props');
    return () => rows.filter((row, index) => getProps(row) !== initialProps[index]).length;
  });
  return () => counter.evaluate((countRows) => countRows());
}
