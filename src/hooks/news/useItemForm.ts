import { useState } from 'react';
import { useForm, useWatch, type FieldPath, type FieldPathValue } from 'react-hook-form';
import type { CoverScene, InsiderItem, InsiderItemInput, InsiderItemKind, Media } from '../../api/schema';
import { FOOTBALL_ID } from '../../utils/gameFormat';
import { useAttachmentUploads, type Attachment } from '../media/useAttachmentUploads';

export const coverScenes: CoverScene[] = ['venue', 'ball', 'playbook', 'jersey'];

export interface ItemFormValues extends Required<Omit<InsiderItemInput, 'coverMediaId' | 'durationSec'>> {
  /** The cover photo that the item already has. */
  savedCover: Media | null;
  attachments: Attachment[];
  /** The last link that loaded, and its length. */
  probe: { url: string; durationSec: number } | null;
}

export type ItemForm = ReturnType<typeof useItemForm>;

export function isPlayableKind(kind: InsiderItemKind): boolean {
  return kind === 'podcast' || kind === 'video';
}

function buildInitialValues({
  kind = 'post',
  title = '',
  body = '',
  sportId = FOOTBALL_ID,
  tag = '',
  premium = false,
  coverScene = coverScenes[Math.floor(Math.random() * coverScenes.length)] ?? 'venue',
  mediaUrl = '',
  cover,
  durationSec,
}: Partial<InsiderItem> = {}): ItemFormValues {
  const probe = durationSec ? { url: mediaUrl, durationSec } : null;
  return {
    kind,
    title,
    body,
    sportId,
    tag,
    premium,
    coverScene,
    mediaUrl,
    probe,
    savedCover: cover ?? null,
    attachments: [],
  };
}

export function buildItemInput(values: ItemFormValues, uploadedIds: string[]): InsiderItemInput {
  const { kind, title, body, sportId, tag, premium, coverScene, probe } = values;
  const input = {
    kind,
    title,
    body,
    sportId,
    tag,
    premium,
    coverScene,
    coverMediaId: uploadedIds[0] ?? values.savedCover?.id,
  };
  if (!isPlayableKind(kind)) return input;
  const mediaUrl = values.mediaUrl.trim();
  return { ...input, mediaUrl, durationSec: probe?.url === mediaUrl ? probe.durationSec : undefined };
}

/** The composer's form, empty or filled from `item`, with the upload of its cover photo. */
export function useItemForm(item?: InsiderItem) {
  const [defaultValues] = useState(() => buildInitialValues(item));
  const form = useForm({ defaultValues });

  function setField<Name extends FieldPath<ItemFormValues>>(
    name: Name,
    value: FieldPathValue<ItemFormValues, Name>,
  ) {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  const attachments = useWatch({ control: form.control, name: 'attachments' });
  const uploads = useAttachmentUploads(attachments, value => setField('attachments', value));
  return { form, uploads, setField };
}
