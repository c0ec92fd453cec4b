import { launchImageLibrary } from 'react-native-image-picker';
import type { PickedMedia } from '../MediaLibrary';
import { mediaLibrary } from './mediaLibrary';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('./cameraRoll', () => ({}));

const launchPicker = jest.mocked(launchImageLibrary);
const photoFile = { uri: 'file:///cache/photo.jpg', fileName: 'photo.jpg' };
const photo: PickedMedia = { ...photoFile, kind: 'photo', mimeType: 'image/jpeg', sizeBytes: 2048 };

test('requests a quality that re-encodes HEIC photos as JPEG', async () => {
  launchPicker.mockResolvedValue({ assets: [] });
  await mediaLibrary.pickMedia('photo', 4);
  expect(launchPicker.mock.lastCall?.[0].quality).toBeLessThan(1);
});

test('corrects the MIME type of a JPEG', async () => {
  launchPicker.mockResolvedValue({ assets: [{ ...photoFile, type: 'image/jpg', fileSize: 2048 }] });
  await expect(mediaLibrary.pickMedia('photo', 4)).resolves.toEqual([photo]);
});

test('reports the duration of a clip', async () => {
  launchPicker.mockResolvedValue({
    assets: [
      { uri: 'file:///cache/clip.mp4', fileName: 'clip.mp4', type: 'video/mp4', fileSize: 1, duration: 12 },
    ],
  });
  await expect(mediaLibrary.pickMedia('clip', 1)).resolves.toMatchObject([{ kind: 'clip', durationSec: 12 }]);
});

test('resolves to an empty list when the user cancels', async () => {
  launchPicker.mockResolvedValue({ didCancel: true });
  await expect(mediaLibrary.pickMedia('photo', 4)).resolves.toEqual([]);
});

test('rejects when the picker fails', async () => {
  launchPicker.mockResolvedValue({ errorCode: 'others' });
  await expect(mediaLibrary.pickMedia('photo', 4)).rejects.toThrow('errorCode others');
});

test('rejects a clip whose export failed', async () => {
  launchPicker.mockResolvedValue({ assets: [{}] });
  await expect(mediaLibrary.pickMedia('clip', 1)).rejects.toThrow('picked clip has no uri');
});

test('uploads by URI in the file field', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  await mediaLibrary.createUploadBody(photo);
  expect(append).toHaveBeenCalledWith('file', { uri: photo.uri, name: 'photo.jpg', type: 'image/jpeg' });
});
