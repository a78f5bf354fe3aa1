import { DomainError } from '@estatecrew/domain/core/errors.js';
import { PHOTO_LONG_SIDE_PX } from '@estatecrew/domain/core/media.js';
import AsyncLock from 'async-lock';
import sharp from 'sharp';

const MAX_PIXEL_COUNT = 25_000_000;
// A progressive JPEG or an interlaced PNG is decoded whole, at up to 8 bytes a pixel.
const MAX_PROGRESSIVE_PIXEL_COUNT = 12_500_000;
const LONG_SIDE_PX = { full: PHOTO_LONG_SIDE_PX, thumbnail: 320 };
const DECODERS_BY_FORMAT = {
  jpeg: 'VipsForeignLoadJpegBuffer',
  png: 'VipsForeignLoadPngBuffer',
  webp: 'VipsForeignLoadWebpBuffer',
};

export const IMAGE_SIZES = Object.keys(LONG_SIDE_PX);

const largeImageQueue = new AsyncLock({ maxPending: Infinity });

/** For the whole process: disables sharp's decoders of other formats, and its cache. */
export function restrictImageDecoders() {
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: Object.values(DECODERS_BY_FORMAT) });
  sharp.cache(false);
}

function throwUnreadable() {
  throw new DomainError(
    'unsupported_media',
    'file is not a readable JPEG, PNG or WebP image',
  );
}

// sharp drops all metadata, GPS included, by default.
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

const readHeader = async bytes =>
  sharp(bytes, { limitInputPixels: false }).metadata();

/** Re-encodes an uploaded image, and returns a JPEG for each of IMAGE_SIZES. */
export async function encodeSizes(bytes) {
  const { format, width, height, isProgressive } =
    await readHeader(bytes).catch(throwUnreadable);
  if (!DECODERS_BY_FORMAT[format]) {
    throwUnreadable();
  }
  const maxPixelCount = isProgressive
    ? MAX_PROGRESSIVE_PIXEL_COUNT
    : MAX_PIXEL_COUNT;
  if (width * height > maxPixelCount) {
    throw new DomainError(
      'too_large',
      `image of ${width}x${height} exceeds ${maxPixelCount} pixels`,
    );
  }
  // Images larger than the app's own are decoded one at a time, which bounds the decoders' memory.
  const full = await (width * height > PHOTO_LONG_SIDE_PX ** 2
    ? largeImageQueue.acquire('decode', () => encodeJpeg(bytes, 'full'))
    : encodeJpeg(bytes, 'full'));
  return { full, thumbnail: await encodeJpeg(full, 'thumbnail') };
}
