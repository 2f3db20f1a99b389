/**
 * Chromium turns a fast stroke on `canvas` into an invisible fling, and then
 * consumes the next tap, on Clear or Done, to stop it.
 */
export function preventFling(canvas) {
  canvas.addEventListener('touchmove', event => event.preventDefault(), {
    passive: false,
  });
}
