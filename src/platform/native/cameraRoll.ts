import { CameraRoll, iosRequestAddOnlyGalleryPermission } from '@react-native-camera-roll/camera-roll';
import BlobUtil from 'react-native-blob-util';
import type { MediaKind } from '../MediaLibrary';
import { isNativeError } from './nativeError';

const DOWNLOAD_TIMEOUT_MS = 60_000;

const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'image/gif': 'gif',
  'image/heic': 'heic',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
};

const DEFAULT_EXTENSIONS: Record<MediaKind, string> = { photo: 'jpg', clip: 'mp4' };

function getFileExtension(headers: Record<string, string> | undefined, kind: MediaKind): string {
  const mimeType = new Headers(headers).get('Content-Type')?.split(';')[0] ?? '';
  return EXTENSIONS_BY_MIME_TYPE[mimeType] ?? DEFAULT_EXTENSIONS[kind];
}

/** Returns the path of a temporary file, which the caller deletes. */
async function downloadFile(url: string, kind: MediaKind): Promise<string> {
  const response = await BlobUtil.config({ fileCache: true, timeout: DOWNLOAD_TIMEOUT_MS }).fetch('GET', url);
  const { status, headers } = response.info();
  if (status !== 200) {
    await BlobUtil.fs.unlink(response.path());
    throw new Error(`${kind} download failed with status ${status}`);
  }
  // Photos identifies the format by the file extension, which a media URL may lack.
  const filePath = `${response.path()}.${getFileExtension(headers, kind)}`;
  await BlobUtil.fs.mv(response.path(), filePath);
  return filePath;
}

/**
 * After a successful save the library reads the asset back, which add-only access forbids. That
 * rejection has no NSError, whereas a failed save carries one from the Photos framework.
 */
function isReadBackError(error: unknown): boolean {
  return isNativeError(error) && error.code === 'E_UNABLE_TO_SAVE' && error.domain === 'RCTErrorDomain';
}

export async function saveToCameraRoll(url: string, kind: MediaKind): Promise<'saved' | 'denied'> {
  const permission = await iosRequestAddOnlyGalleryPermission();
  if (permission !== 'granted' && permission !== 'limited') return 'denied';

  const filePath = await downloadFile(url, kind);
  try {
    await CameraRoll.saveAsset(`file://${filePath}`, { type: kind === 'clip' ? 'video' : 'photo' });
  } catch (error) {
    if (!isReadBackError(error)) throw error;
  } finally {
    await BlobUtil.fs.unlink(filePath);
  }
  return 'saved';
}
