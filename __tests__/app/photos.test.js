import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { NativeModules } from 'react-native';
import { clearDownloads } from '../../src/platform/files.js';
import { photoPicker } from '../../src/platform/photoPicker.js';
import { photoStore } from '../../src/platform/photoStore.js';
import {
  createPickedAsset,
  IMAGE_PATH,
  setPickerResponse,
} from './support/device.js';

const { Compressor, ImagePicker, ReactNativeFs } = NativeModules;
const REMOTE_SOURCE = {
  uri: 'http://127.0.0.1/media/remote?size=full',
  headers: { Authorization: 'Bearer token' },
};
const pickPhotos = (limit = 2) =>
  photoPicker.pickPhotos({ source: 'library', limit });

describe('photoPicker', () => {
  test('bounds a photo at 1600 px, and normalizes the single-slash URI of Android', async () => {
    setPickerResponse({ assets: [createPickedAsset()] });
    Compressor.image_compress.mockResolvedValueOnce('file:/cache/small.jpg');
    expect(await pickPhotos()).toEqual([{ path: '/cache/small.jpg' }]);
    const bounds = { maxWidth: 1600, maxHeight: 1600 };
    expect(ImagePicker.launchImageLibrary.mock.lastCall[0]).toMatchObject({
      ...bounds,
      selectionLimit: 2,
    });
    expect(Compressor.image_compress.mock.lastCall[1]).toMatchObject({
      ...bounds,
      compressionMethod: 'auto',
    });
  });

  test('returns no photos when cancelled, and does not open for a limit of 0', async () => {
    setPickerResponse({ didCancel: true });
    expect(await pickPhotos()).toEqual([]);
    expect(await pickPhotos(0)).toEqual([]);
    expect(ImagePicker.launchImageLibrary).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['camera_denied', { errorCode: 'permission' }],
    ['camera_unavailable', { errorCode: 'camera_unavailable' }],
    ['photo_failed', { errorCode: 'others', errorMessage: 'Activity error' }],
    [
      'unsupported_media',
      { assets: [{ uri: 'file:///broken.jpg', width: 0 }] },
    ],
    ['too_many', { assets: [{}, {}, {}] }],
  ])('rejects with %s', async (code, response) => {
    setPickerResponse(response);
    await expect(pickPhotos()).rejects.toMatchObject({ code });
    expect(Compressor.image_compress).not.toHaveBeenCalled();
  });
});

describe('photoStore', () => {
  test('keeps a photo outside caches and backups until it is removed', async () => {
    expect(await photoStore.listKeys()).toEqual([]);
    setPickerResponse({ assets: [createPickedAsset()] });
    const [photo] = await pickPhotos();
    await photoStore.save('local', photo);
    expect(ReactNativeFs.mkdir.mock.lastCall[1]).toEqual({
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(await photoStore.listKeys()).toEqual(['local']);
    expect(await photoStore.getUploadFile('local')).toEqual({
      uri: expect.stringMatching(
        /^file:\/\/\/.*\/documents\/photos\/local.jpg$/,
      ),
      name: 'local.jpg',
      type: 'image/jpeg',
    });
    expect(await photoStore.getDataUrl('local', REMOTE_SOURCE)).toContain(
      readFileSync(IMAGE_PATH, 'base64'),
    );
    await photoStore.remove('local');
    await photoStore.remove('local');
    expect(await photoStore.getUploadFile('local')).toBeNull();
  });

  test('reports a full disk', async () => {
    ReactNativeFs.moveFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(
      photoStore.save('key', { path: '/cache/photo.jpg' }),
    ).rejects.toMatchObject({ code: 'storage_failed' });
  });

  test('downloads a photo once with the token, after a rejection and a failure returned null', async () => {
    const getSource = () => photoStore.getSource('remote', REMOTE_SOURCE);
    ReactNativeFs.downloadFile
      .mockResolvedValueOnce({ statusCode: 404 })
      .mockImplementationOnce(async ({ toFile }) => {
        writeFileSync(toFile, 'half');
        throw new Error('Connection reset');
      })
      .mockImplementationOnce(async ({ toFile, headers }) => {
        writeFileSync(toFile, headers.Authorization);
        return { statusCode: 200 };
      });
    expect(await getSource()).toBeNull();
    expect(await getSource()).toBeNull();
    const [first, second] = await Promise.all([getSource(), getSource()]);
    expect(second).toEqual(first);
    expect(ReactNativeFs.downloadFile).toHaveBeenCalledTimes(3);
    const path = first.uri.replace('file://', '');
    expect(readFileSync(path, 'utf8')).toBe('Bearer token');
    await clearDownloads();
    expect(existsSync(path)).toBe(false);
  });
});
