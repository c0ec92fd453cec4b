import { useEffect, useState } from 'react';
import type { Media } from '../../api/schema';
import { usePlatform, type PickedMedia } from '../../platform';
import { MINUTE_MS } from '../../utils/time';
import { useApi } from '../api';

const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

interface RunningUpload {
  result: Promise<Media>;
  controller: AbortController;
}

/** Sends files to `POST /media` and tracks the progress of the running uploads. Unmounting cancels them. */
export function useMediaUploader() {
  const api = useApi();
  const { mediaLibrary } = usePlatform();
  const [runningUploads] = useState(() => new Map<string, RunningUpload>());
  const [progressById, setProgressById] = useState<Record<string, number | undefined>>({});

  useEffect(() => () => runningUploads.forEach(({ controller }) => controller.abort()), [runningUploads]);

  async function sendFile(uploadId: string, file: PickedMedia, signal: AbortSignal): Promise<Media> {
    const setProgress = (fraction?: number) =>
      setProgressById(current => ({ ...current, [uploadId]: fraction }));
    setProgress(0);
    try {
      return await api.post('/media', {
        body: await mediaLibrary.createUploadBody(file),
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress({ progress = 0 }) {
          // Progress events are throttled, so the last one can arrive after a failure.
          if (runningUploads.has(uploadId)) setProgress(progress);
        },
      });
    } finally {
      runningUploads.delete(uploadId);
      setProgress(undefined);
    }
  }

  /** Joins the running upload with `uploadId`, if there is one. */
  function uploadFile(uploadId: string, file: PickedMedia): Promise<Media> {
    const running = runningUploads.get(uploadId);
    if (running) return running.result;
    const controller = new AbortController();
    const result = sendFile(uploadId, file, controller.signal);
    runningUploads.set(uploadId, { result, controller });
    return result;
  }

  function cancelUpload(uploadId: string) {
    runningUploads.get(uploadId)?.controller.abort();
  }

  return { progressById, uploadFile, cancelUpload };
}
