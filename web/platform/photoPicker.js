import { DomainError } from '@estatecrew/domain/core/errors.js';
import { PHOTO_LONG_SIDE_PX } from '@estatecrew/domain/core/media.js';
import { chooseFiles } from './chooseFiles.js';

async function compressPhoto(file) {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new DomainError(
      'unsupported_media',
      `file of type ${file.type} is not a readable image`,
    );
  });
  const scale = Math.min(
    1,
    PHOTO_LONG_SIDE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale) || 1,
    Math.round(bitmap.height * scale) || 1,
  );
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}

export const photoPicker = {
  async pickPhotos({ source, limit }) {
    const files = await chooseFiles({
      accept: 'image/*',
      multiple: limit > 1,
      capture: source === 'camera' && 'environment',
    });
    if (files.length > limit) {
      throw new DomainError(
        'too_many',
        `${files.length} files exceed limit ${limit}`,
        { details: { max: limit } },
      );
    }
    return Promise.all(files.map(compressPhoto));
  },
};
