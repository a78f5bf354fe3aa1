import { t } from 'i18next';
import { COLORS } from '../constants/theme.js';
import { getRemoteSource } from '../hooks/usePhotoSource.js';
import { showToast } from '../store/toasts.js';
import { html } from './printablePage.js';

export const PHOTO_STYLE = `
  .photos img { max-width: 44mm; max-height: 33mm; margin: 4px 4px 0 0; border-radius: 4px; }
  .photos .missing { display: inline-block; width: 30mm; margin: 4px 4px 0 0; padding: 4mm 2mm; border: 1px dashed ${COLORS.detail}; border-radius: 4px; font-size: 11px; text-align: center; vertical-align: top; }
`;

/**
 * Loads `photoKeys` into data URLs, and returns `renderPhotos(keys)` for a printable page.
 * A photo that cannot be loaded is printed as a labelled box, and a toast counts those.
 */
export async function loadPrintablePhotos(photoKeys, { photoStore, api }) {
  const loadPhoto = async key => [
    key,
    await photoStore.getDataUrl(key, getRemoteSource(api, key)),
  ];
  const urls = new Map(await Promise.all(photoKeys.map(loadPhoto)));
  const missingCount = [...urls.values()].filter(url => !url).length;
  if (missingCount > 0) {
    showToast(t('photos.notPrinted', { count: missingCount }), 'amber');
  }
  const renderPhoto = key =>
    urls.get(key)
      ? html`<img alt="" src="${urls.get(key)}" />`
      : html`<span class="missing">${t('photos.missingInPrint')}</span>`;
  return keys => html`<div class="photos">${keys.map(renderPhoto)}</div>`;
}
