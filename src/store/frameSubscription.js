/** Like `store.subscribe`, but `listener` is called once, before the frame that follows the changes. */
export function subscribePerFrame(store, listener) {
  let frameId = null;
  const unsubscribe = store.subscribe(() => {
    frameId ??= requestAnimationFrame(() => {
      frameId = null;
      listener();
    });
  });
  return () => {
    unsubscribe();
    cancelAnimationFrame(frameId);
  };
}
