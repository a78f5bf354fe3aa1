// The mean width of a formatted number's characters in a bold system font, in em.
const CHARACTER_WIDTH = 0.6;

/** The width that the longest of `texts` needs at `fontSize`, so that no figure wraps. */
export const estimateTextWidth = (texts, { fontSize }) =>
  Math.max(0, ...texts.map(text => text.length)) * fontSize * CHARACTER_WIDTH;
