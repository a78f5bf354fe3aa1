const STYLE_PATTERN = /<style>(.*?)<\/style>/gs;

let frame = null;

export const documentPrinter = {
  async printDocument({ title, html }) {
    // The iframe is removed only by the next call, because `print()` returns early in some browsers.
    frame?.remove();
    frame = Object.assign(document.createElement('iframe'), {
      title,
      srcdoc: html.replace(STYLE_PATTERN, ''),
    });
    frame.style.cssText =
      'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    const { contentWindow } = await new Promise(resolve => {
      frame.addEventListener('load', event => resolve(event.target));
      document.body.append(frame);
    });
    // The frame inherits the content security policy, which forbids <style> but allows a constructed sheet.
    contentWindow.document.adoptedStyleSheets = [
      ...html.matchAll(STYLE_PATTERN),
    ].map(([, css]) => {
      const styleSheet = new contentWindow.CSSStyleSheet();
      styleSheet.replaceSync(css);
      return styleSheet;
    });
    contentWindow.print();
  },
};
