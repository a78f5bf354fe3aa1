export const keyboardShortcuts = {
  modifierLabel: /Mac|iPad/.test(navigator.userAgent) ? '⌘' : 'Ctrl',

  /** Calls `listener` on Ctrl or Cmd with `letter`, except inside a dialog. Returns a function that unsubscribes. */
  subscribe(letter, listener) {
    function handleKeyDown(event) {
      const { key, ctrlKey, metaKey, altKey, shiftKey, target } = event;
      // Autofill dispatches a keydown event without `key`.
      if (
        (ctrlKey || metaKey) &&
        !altKey &&
        !shiftKey &&
        key?.toLowerCase() === letter
      ) {
        event.preventDefault();
        if (!target.closest('[aria-modal]')) {
          listener();
        }
      }
    }
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  },
};
