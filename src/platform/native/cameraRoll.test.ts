import { CameraRoll, iosRequestAddOnlyGalleryPermission } from '@react-native-camera-roll/camera-roll';
import BlobUtil from 'react-native-blob-util';
import { saveToCameraRoll } from './cameraRoll';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
  iosRequestAddOnlyGalleryPermission: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({ config: jest.fn(), fs: { mv: jest.fn(), unlink: jest.fn() } }));

const mediaUrl = 'https://api.example.com/media/42?signature=a.b';
const download = jest.fn();
const saveAsset = jest.mocked(CameraRoll.saveAsset);
const requestPermission = jest.mocked(iosRequestAddOnlyGalleryPermission);
const photosError = { code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain' };

function stubDownload(status: number, contentType?: string) {
  const headers = contentType && { 'content-type': contentType };
  download.mockResolvedValue({ info: () => ({ status, headers }), path: () => '/cache/download' });
  jest.mocked(BlobUtil.config).mockReturnValue({ ...BlobUtil, fetch: download });
}

beforeEach(() => {
  jest.resetAllMocks();
  requestPermission.mockResolvedValue('granted');
  stubDownload(200);
});

test('downloads an HTTPS clip first and saves it with its extension', async () => {
  stubDownload(200, 'video/quicktime');
  await expect(saveToCameraRoll(mediaUrl, 'clip')).resolves.toBe('saved');
  expect(download).toHaveBeenCalledWith('GET', mediaUrl);
  expect(BlobUtil.fs.mv).toHaveBeenCalledWith('/cache/download', '/cache/download.mov');
  expect(saveAsset).toHaveBeenCalledWith('file:///cache/download.mov', { type: 'video' });
});

test.each([
  ['image/png; charset=binary', 'png'],
  ['application/octet-stream', 'jpg'],
])('saves a photo of type %s with the extension %s', async (contentType, expectedExtension) => {
  stubDownload(200, contentType);
  await saveToCameraRoll(mediaUrl, 'photo');
  expect(saveAsset).toHaveBeenCalledWith(`file:///cache/download.${expectedExtension}`, { type: 'photo' });
});

test.each(['denied', 'unavailable'] as const)(
  'reports denial before downloading when permission is %s',
  async permission => {
    requestPermission.mockResolvedValue(permission);
    await expect(saveToCameraRoll(mediaUrl, 'photo')).resolves.toBe('denied');
    expect(download).not.toHaveBeenCalled();
  },
);

test('does not save an error response', async () => {
  stubDownload(403);
  await expect(saveToCameraRoll(mediaUrl, 'photo')).rejects.toThrow('status 403');
  expect(saveAsset).not.toHaveBeenCalled();
});

test('succeeds when add-only access prevents reading the saved asset back', async () => {
  saveAsset.mockRejectedValue({ code: 'E_UNABLE_TO_SAVE', domain: 'RCTErrorDomain' });
  await expect(saveToCameraRoll(mediaUrl, 'photo')).resolves.toBe('saved');
});

test('rejects when Photos refuses the file', async () => {
  saveAsset.mockRejectedValue(photosError);
  await expect(saveToCameraRoll(mediaUrl, 'photo')).rejects.toBe(photosError);
});

test('deletes the download even when the save fails', async () => {
  saveAsset.mockRejectedValue(photosError);
  await Promise.allSettled([saveToCameraRoll(mediaUrl, 'photo')]);
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/download.jpg');
});
