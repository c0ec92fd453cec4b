import { launchImageLibrary, type Asset, type ImageLibraryOptions } from 'react-native-image-picker';
import type { MediaKind, MediaLibrary, PickedMedia } from '../MediaLibrary';
import { saveToCameraRoll } from './cameraRoll';

const PICKER_OPTIONS: Record<MediaKind, ImageLibraryOptions> = {
  // A quality below 1 re-encodes HEIC, which the server cannot decode, as JPEG.
  // The size limit keeps a 48-megapixel photo below the 15 MB upload limit.
  photo: { mediaType: 'photo', quality: 0.8, maxWidth: 4096, maxHeight: 4096 },
  clip: { mediaType: 'video', formatAsMp4: true },
};

function convertAsset(kind: MediaKind, { uri, fileName, type, fileSize, duration }: Asset): PickedMedia {
  // The picker reports a failed export or iCloud download as an asset with missing fields.
  if (!uri || !fileName || !type || !fileSize) {
    throw new Error(`picked ${kind} has no uri, fileName, type or fileSize`);
  }
  const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
  return { kind, uri, fileName, mimeType, sizeBytes: fileSize, durationSec: duration };
}

export const mediaLibrary: MediaLibrary = {
  async pickMedia(kind, selectionLimit) {
    const { assets = [], errorCode } = await launchImageLibrary({ ...PICKER_OPTIONS[kind], selectionLimit });
    if (errorCode) throw new Error(`${kind} picker failed with errorCode ${errorCode}`);
    return assets.map(asset => convertAsset(kind, asset));
  },

  async createUploadBody({ uri, fileName, mimeType }) {
    const body = new FormData();
    // The networking layer reads the file at uri, so its bytes never enter JavaScript.
    body.append('file', { uri, name: fileName, type: mimeType });
    return body;
  },

  saveToCameraRoll,
};
