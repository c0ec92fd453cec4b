export type MediaKind = 'photo' | 'clip';

export interface PickedMedia {
  kind: MediaKind;
  uri: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  durationSec?: number;
}

export interface MediaLibrary {
  /** Resolves to an empty list when the user cancels. */
  pickMedia(kind: MediaKind, selectionLimit: number): Promise<PickedMedia[]>;
  /** Builds the multipart body of `POST /media`, with the content in the `file` field. */
  createUploadBody(media: PickedMedia): Promise<FormData>;
  /** Downloads `url` and adds it to the camera roll. Rejects when the download or the save fails. */
  saveToCameraRoll(url: string, kind: MediaKind): Promise<'saved' | 'denied'>;
}
