import { getRemoteSource } from '../hooks/usePhotoSource.js';
import { html } from './printablePage.js';

export const PHOTO_STYLE = `
  .photos img { max-width: 44mm; max-height: 33mm; margin: 4px 4px 0 0; border-radius: 4px; }
`;

/** Loads `photoKeys` into data URLs, and returns `renderPhotos(keys)` for a printable page. */
export async function loadPrintablePhotos(photoKeys, { photoStore, api }) {
  const loadPhoto = async key => [
    key,
    await photoStore.getDataUrl(key, getRemoteSource(api, key)),
  ];
  const urls = new Map(await Promise.all(photoKeys.map(loadPhoto)));
  return keys =>
    html`<div class="photos">
      ${keys.map(key => urls.get(key) && html`<img alt="" src="${urls.get(key)}" />`)}
    </div>`;
}
