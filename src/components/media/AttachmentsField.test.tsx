import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ApiError } from '../../api/ApiError';
import { useAttachmentUploads, type Attachment } from '../../hooks/media/useAttachmentUploads';
import type { PickedMedia } from '../../platform';
import {
  advanceTime,
  findPhoneRuleViolations,
  pressControl,
  renderScreen,
  type Responses,
} from '../../testing';
import { buildPhoto, buildPickedMedia } from '../../testing/mediaFixtures';
import { Button, Screen } from '../ui';
import { AttachmentsField } from './AttachmentsField';

const sendPost = jest.fn();
const photo = buildPickedMedia();

interface ComposerOptions {
  pickedFiles?: PickedMedia[];
  draft?: Attachment[];
  uploadReply?: Responses['POST /media'];
}

function renderComposer({ pickedFiles = [photo], draft = [], uploadReply }: ComposerOptions = {}) {
  function Composer() {
    const uploads = useAttachmentUploads(...useState(draft));
    return (
      <Screen>
        <AttachmentsField uploads={uploads} />
        <Button label="Post" onPress={() => void uploads.submitPost(sendPost)} />
      </Screen>
    );
  }
  let uploadCount = 0;
  return renderScreen(Composer, {
    responses: { 'POST /media': uploadReply ?? (() => buildPhoto(`upload-${++uploadCount}`)) },
    configurePlatform: ({ mediaLibrary }) =>
      jest.mocked(mediaLibrary.pickMedia).mockResolvedValue(pickedFiles),
  });
}

test('photos are posted in the order they were picked', async () => {
  await renderComposer({ pickedFiles: [photo, photo] });

  await pressControl('Add photos');
  await pressControl('Post');

  expect(sendPost).toHaveBeenCalledWith(['upload-1', 'upload-2']);
});

test('a post waits for the photo that the picker is still exporting', async () => {
  const { platform } = await renderComposer();
  jest
    .mocked(platform.mediaLibrary.pickMedia)
    .mockImplementation(() => new Promise(resolve => setTimeout(resolve, 2000, [photo])));
  await pressControl('Add photos');

  await pressControl('Post');
  await advanceTime(2000);

  expect(sendPost).toHaveBeenCalledWith(['upload-1']);
});

test('a removed photo is not posted', async () => {
  await renderComposer({ pickedFiles: [photo, photo] });
  await pressControl('Add photos');

  await pressControl('Remove photo 1');
  await pressControl('Post');

  expect(sendPost).toHaveBeenCalledWith(['upload-2']);
});

test('the picker is limited to the remaining photo slots', async () => {
  const { platform } = await renderComposer();
  await pressControl('Add photos');

  await pressControl('Add photos');

  expect(platform.mediaLibrary.pickMedia).toHaveBeenLastCalledWith('photo', 3);
});

test('a clip excludes further attachments', async () => {
  await renderComposer({ pickedFiles: [buildPickedMedia({ kind: 'clip', durationSec: 60.2 })] });

  await pressControl('Add a clip');

  expect(screen.queryAllByRole('button', { name: /^Add/ })).toEqual([]);
});

test.each<[Partial<PickedMedia>, RegExp]>([
  [{ sizeBytes: 15 * 2 ** 20 + 1 }, /under 15 MB/],
  [{ kind: 'clip', sizeBytes: 100 * 2 ** 20 + 1 }, /under 100 MB/],
  [{ kind: 'clip', durationSec: 61 }, /Trim it/],
])('a file with %j is refused without an upload', async (overrides, expectedMessage) => {
  const { server } = await renderComposer({ pickedFiles: [buildPickedMedia(overrides)] });

  await pressControl(overrides.kind === 'clip' ? 'Add a clip' : 'Add photos');

  expect(screen.getByText(expectedMessage)).toBeTruthy();
  expect(server.getRequests('POST /media')).toEqual([]);
});

test('Retry completes a failed upload', async () => {
  const { server } = await renderComposer({ uploadReply: 'networkError' });
  await pressControl('Add photos');

  server.setResponses({ 'POST /media': buildPhoto('retried') });
  await pressControl('Retry');

  expect(server.getRequests('POST /media')).toHaveLength(2);
  expect(screen.queryByText(/Upload failed/)).toBeNull();
});

test('a failed upload follows the phone rules', async () => {
  await renderComposer({ uploadReply: 'networkError' });

  await pressControl('Add photos');

  expect(findPhoneRuleViolations()).toEqual([]);
});

test('posting waits for a running upload instead of repeating it', async () => {
  const { server } = await renderComposer({ uploadReply: 'noResponse' });
  await pressControl('Add photos');

  await pressControl('Post');

  expect(screen.getByLabelText('Uploading photo 1')).toBeTruthy();
  expect(server.getRequests('POST /media')).toHaveLength(1);
  expect(sendPost).not.toHaveBeenCalled();
});

test("a draft's expired upload is sent again", async () => {
  await renderComposer({ draft: [{ id: 'attachment', file: photo, uploaded: buildPhoto('expired') }] });
  sendPost.mockRejectedValueOnce(new ApiError('media_unavailable', 400, 'upload was deleted'));

  await pressControl('Post');

  expect(sendPost.mock.calls).toEqual([[['expired']], [['upload-1']]]);
});
