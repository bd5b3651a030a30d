const LONG_PRESS_DURATION_MS = 300;

/**
 * On a phone, a drag that a long press starts keeps scroll views from taking the touch. A browser
 * would start scrolling and cancel the drag, unless the first move is prevented.
 */
export function preventScrollingAfterLongPress(): void {
  let touchStartMs = 0;
  let isDrag: boolean | undefined;
  document.addEventListener('touchstart', (event) => {
    touchStartMs = event.timeStamp;
    isDrag = undefined;
  });
  document.addEventListener(
    'touchmove',
    (event) => {
      isDrag ??= event.timeStamp - touchStartMs > LONG_PRESS_DURATION_MS;
      if (isDrag && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );
}
