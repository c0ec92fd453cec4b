import type { MediaKind, MediaLibrary, PickedMedia } from '../../src/platform';
import { deniesPermissions } from '../previewSettings';

const ACCEPTED_TYPES: Record<MediaKind, string> = { photo: 'image/*', clip: 'video/mp4,video/quicktime' };

/** Holds picked files across a reload, as the phone's temporary directory does across a restart. */
const openFileCache = () => caches.open('preview.pickedFiles');
const buildCacheKey = (uri: string) => `/${encodeURIComponent(uri)}`;

function chooseFiles(kind: MediaKind, selectionLimit: number): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: ACCEPTED_TYPES[kind], multiple: selectionLimit > 1 });
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])].slice(0, selectionLimit));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Resolves to undefined for a clip that the browser cannot decode. */
function readDurationSec(uri: string): Promise<number | undefined> {
  const video = document.createElement('video');
  return new Promise(resolve => {
    video.onloadedmetadata = () => resolve(video.duration);
    video.onerror = () => resolve(undefined);
    video.src = uri;
  });
}

async function importFile(kind: MediaKind, file: File): Promise<PickedMedia> {
  const uri = URL.createObjectURL(file);
  await (await openFileCache()).put(buildCacheKey(uri), new Response(file));
  const durationSec = kind === 'clip' ? await readDurationSec(uri) : undefined;
  return { kind, uri, fileName: file.name, mimeType: file.type, sizeBytes: file.size, durationSec };
}

export const fakeMediaLibrary: MediaLibrary = {
  async pickMedia(kind, selectionLimit) {
    const files = await chooseFiles(kind, selectionLimit);
    return Promise.all(files.map(file => importFile(kind, file)));
  },

  async createUploadBody({ uri, fileName }) {
    const cached = await (await openFileCache()).match(buildCacheKey(uri));
    if (!cached) throw new Error(`picked file ${fileName} is not in the cache`);
    const body = new FormData();
    body.append('file', await cached.blob(), fileName);
    return body;
  },

  async saveToCameraRoll(url, kind) {
    if (deniesPermissions.getValue()) return 'denied';
    const response = await fetch(url);
    if (!response.ok) throw new Error(`${kind} download failed with status ${response.status}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = `redcrest-${new URL(url).pathname.split('/').pop()}`;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'saved';
  },
};
