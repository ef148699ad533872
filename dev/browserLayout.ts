/**
 * A phone keeps a covered screen laid out. The navigator's web build hides it with `display: none`,
 * in which the Map's sheet would measure 0 pt and collapse.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
