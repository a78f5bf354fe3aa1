import { DomainError } from '@estatecrew/domain/core/errors.js';
import { PHOTO_LONG_SIDE_PX } from '@estatecrew/domain/core/media.js';
import sharp from 'sharp';
import { canReadMedia } from './mediaAccess.js';
import { getRecord } from './reads.js';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
const MAX_PIXEL_COUNT = 25_000_000;
const LONG_SIDE_PX = { full: PHOTO_LONG_SIDE_PX, thumbnail: 320 };
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

const getFileName = (projectId, key, size) => `${projectId}/${key}.${size}.jpg`;

function throwUnreadable() {
  throw new DomainError(
    'unsupported_media',
    'file is not a readable JPEG, PNG or WebP image',
  );
}

// sharp drops all metadata, GPS included, unless asked to keep it.
const encodeJpeg = (bytes, size) =>
  sharp(bytes)
    .rotate()
    .resize(LONG_SIDE_PX[size], LONG_SIDE_PX[size], {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(throwUnreadable);

async function encodeSizes(bytes) {
  const { format, width, height } = await sharp(bytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(throwUnreadable);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throwUnreadable();
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new DomainError(
      'too_large',
      `image of ${width}x${height} exceeds ${MAX_PIXEL_COUNT} pixels`,
    );
  }
  const full = await encodeJpeg(bytes, 'full');
  return { full, thumbnail: await encodeJpeg(full, 'thumbnail') };
}

export function createMediaService({ models, mediaStore, transactions }) {
  function assertUploader(media, member) {
    if (media.uploaderId !== member.id) {
      throw new DomainError(
        'duplicate',
        `media ${media.id} belongs to another uploader`,
      );
    }
  }

  /** Stores the image as `key`. The uploader's repeat of an upload changes nothing. */
  async function storeImage(member, key, bytes) {
    const { projectId } = member;
    const existing = await getRecord(models, projectId, 'media', key);
    if (existing) {
      return assertUploader(existing, member);
    }
    if (bytes.length === 0) {
      throwUnreadable();
    }
    const images = await encodeSizes(bytes);
    await Promise.all(
      Object.entries(images).map(([size, image]) =>
        mediaStore.writeFile(getFileName(projectId, key, size), image),
      ),
    );
    await transactions.runOperation(
      { projectId },
      function* insertMedia({ records }) {
        if (!(yield* records.get('media', key))) {
          records.insert('media', {
            id: key,
            uploaderId: member.id,
            byteCount: images.full.length,
            attachments: [],
          });
        }
      },
    );
  }

  async function readImage(member, key, size) {
    const media = await getRecord(models, member.projectId, 'media', key);
    if (!media || !(await canReadMedia(models, member, media))) {
      throw new DomainError('not_found', `media has no visible record ${key}`);
    }
    return mediaStore.readFile(getFileName(member.projectId, key, size));
  }

  return { storeImage, readImage };
}
