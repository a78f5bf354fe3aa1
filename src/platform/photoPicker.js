import { DomainError } from '@estatecrew/domain/core/errors.js';
import { PHOTO_LONG_SIDE_PX } from '@estatecrew/domain/core/media.js';
import { Image } from 'react-native-compressor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { rethrowAs } from './adapterError.js';
import { trackSystemScreen } from './systemScreens.js';

const BOUNDS = { maxWidth: PHOTO_LONG_SIDE_PX, maxHeight: PHOTO_LONG_SIDE_PX };
const ERROR_CODES = {
  permission: 'camera_denied',
  camera_unavailable: 'camera_unavailable',
};

async function compressPhoto({ uri, width }) {
  // The compressor raises an uncaught exception on iOS for a file that it cannot decode.
  if (!(width > 0)) {
    throw new DomainError('unsupported_media', `asset has width ${width}`);
  }
  const compressedUri = await Image.compress(uri, {
    ...BOUNDS,
    compressionMethod: 'auto',
    output: 'jpg',
    quality: 0.8,
  }).catch(rethrowAs('photo_failed', 'Image.compress'));
  return { path: decodeURIComponent(compressedUri.replace(/^file:\/+/, '/')) };
}

export const photoPicker = {
  needsCameraPermission: true,
  async pickPhotos({ source, limit }) {
    // The picker reads a `selectionLimit` of 0 as unlimited.
    if (limit < 1) {
      return [];
    }
    const launchPicker = trackSystemScreen(
      source === 'camera' ? launchCamera : launchImageLibrary,
    );
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchPicker({
      // The compressor returns its input if that has fewer bytes, so BOUNDS must apply to the input too.
      ...BOUNDS,
      mediaType: 'photo',
      selectionLimit: limit,
      // Together these make iOS convert HEIC, which it would only label as JPEG.
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new DomainError(
        ERROR_CODES[errorCode] ?? 'photo_failed',
        `picker failed with ${errorCode}: ${errorMessage}`,
      );
    }
    // Older Android pickers ignore `selectionLimit`.
    if (assets.length > limit) {
      throw new DomainError(
        'too_many',
        `${assets.length} assets exceed limit ${limit}`,
        { details: { max: limit } },
      );
    }
    return Promise.all(assets.map(compressPhoto));
  },
};
