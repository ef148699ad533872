/**
 * A phone has no hover state. In a browser, `Pressable` renders again when the mouse enters it,
 * which includes a row that moves under a stationary mouse.
 */
export function disableHoverState(): void {
  window.addEventListener('pointerenter', (event) => event.stopPropagation(), { capture: true });
}
