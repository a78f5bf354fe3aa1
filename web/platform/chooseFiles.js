/** Opens the browser's file dialog, configured by the input's `attributes`. Resolves to [] on cancellation. */
export const chooseFiles = attributes =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    Object.entries(attributes).forEach(
      ([name, value]) => value && input.setAttribute(name, value),
    );
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
