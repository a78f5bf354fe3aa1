html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
/* SVG text, unlike React Native's Text, inherits the page's font. */
body {
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial,
    sans-serif;
}
input {
  text-overflow: ellipsis;
}
/* PickerField draws the chevron that the other fields have. */
select {
  appearance: none;
  font-family: inherit;
}
/* The ring is drawn inside its element, where no scrolling parent clips it. */
:focus-visible {
  outline-offset: -2px;
}
main:focus-visible {
  outline: none;
}
/* The sidebar keeps its scrollbar in view, to show that it has more destinations. */
nav ::-webkit-scrollbar {
  width: 6px;
}
nav ::-webkit-scrollbar-thumb {
  border-radius: 3px;
  background: color-mix(in srgb, currentColor 25%, transparent);
}
/* A recycled table row is laid out alone, and its cells need no paint layers of their own. */
[role='rowgroup'] [role='row'] {
  contain: strict;
}
[role='rowgroup'] [role='row'] * {
  position: static;
  z-index: auto;
}
[role='gridcell'] > [dir] {
  overflow: clip;
}
