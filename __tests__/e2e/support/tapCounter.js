/**
 * Counts the taps on `page` from now until it reloads, and returns `getTapCount()`.
 * `fill` is typing and is not counted; `selectOption` is two taps, to open and to choose.
 */
export async function startTapCounter(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, true);
    window.addEventListener(
      'change',
      ({ target }) => {
        state.tapCount += target.tagName === 'SELECT' ? 2 : 0;
      },
      true,
    );
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}
