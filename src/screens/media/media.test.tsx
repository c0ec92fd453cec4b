import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Video } from 'react-native-video';
import type { FanPhoto } from '../../api/schema';
import { MediaGrid } from '../../components/media/MediaGrid';
import type { Platform } from '../../platform';
import {
  advanceTime,
  buildUserSummary,
  pressControl,
  PREVIOUS_SCREEN_TEXT,
  renderScreen,
  selectMenuAction,
  setAppState,
  setOnline,
  TEST_TIME,
  testOnPhone,
  typeText,
} from '../../testing';
import { buildClip, buildPhoto, buildPickedMedia } from '../../testing/mediaFixtures';
import { AddFanPhotoScreen } from './AddFanPhotoScreen';
import { FanPhotoScreen } from './FanPhotoScreen';
import { FanPhotosScreen } from './FanPhotosScreen';
import { MediaViewerScreen } from './MediaViewerScreen';

const otherPhoto: FanPhoto = {
  id: 'other-photo',
  author: buildUserSummary('pick6'),
  media: buildPhoto('first'),
  caption: 'Section 114',
  createdAt: TEST_TIME,
};
const ownPhoto: FanPhoto = {
  id: 'own-photo',
  author: buildUserSummary('card_fan1', { id: 'own-user-id' }),
  media: buildPhoto('second'),
  caption: '',
  createdAt: TEST_TIME,
};
const photos = [otherPhoto.media, ownPhoto.media];
const responses = { 'GET /fan-photos': { items: [otherPhoto, ownPhoto] } };
const viewerOptions = { responses, params: { photoId: otherPhoto.id } };

async function selectFromLongPressMenu(
  platform: Platform,
  controlName: string | RegExp,
  actionLabel: string,
) {
  fireEvent(screen.getByRole('button', { name: controlName }), 'longPress');
  await selectMenuAction(platform, actionLabel);
}

testOnPhone(FanPhotosScreen, { responses });
testOnPhone(FanPhotoScreen, viewerOptions);
testOnPhone(MediaViewerScreen, { params: { media: [buildClip('clip')], initialIndex: 0 } });
testOnPhone(AddFanPhotoScreen);

describe('viewer', () => {
  test('a denied permission shows a notice that opens Settings', async () => {
    const { platform } = await renderScreen(FanPhotoScreen, viewerOptions);
    jest.mocked(platform.mediaLibrary.saveToCameraRoll).mockResolvedValue('denied');

    await pressControl('Save');
    await pressControl('Open Settings');

    expect(platform.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a failed download is reported', async () => {
    const { platform } = await renderScreen(FanPhotoScreen, viewerOptions);
    jest.mocked(platform.mediaLibrary.saveToCameraRoll).mockRejectedValue(new Error('timeout'));

    await pressControl('Save');

    expect(screen.getByText(/couldn't save that photo/)).toBeTruthy();
  });

  test('Save stores the full-size photo that VoiceOver paged to', async () => {
    const { platform } = await renderScreen(MediaViewerScreen, {
      params: { media: photos, initialIndex: 0 },
    });

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await pressControl('Save');

    expect(platform.mediaLibrary.saveToCameraRoll).toHaveBeenCalledWith(ownPhoto.media.url, 'photo');
  });

  test('a link to a removed photo says so', async () => {
    await renderScreen(FanPhotoScreen, { responses, params: { photoId: 'removed' } });

    expect(screen.getByText("We can't find that photo")).toBeTruthy();
  });
});

describe('gallery', () => {
  test("another fan's photo can be reported", async () => {
    const { platform, onNavigate } = await renderScreen(FanPhotosScreen, { responses });

    await selectFromLongPressMenu(platform, /pick6/, 'Report photo');

    expect(onNavigate).toHaveBeenCalledWith({ name: 'Report', params: { targetId: otherPhoto.id } });
  });

  test('Add photo is disabled while offline', async () => {
    await renderScreen(FanPhotosScreen, { responses });

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
  });

  test('sharing again after a failure repeats the caption and the idempotency key', async () => {
    const { platform, server } = await renderScreen(AddFanPhotoScreen, {
      responses: { 'POST /media': ownPhoto.media, 'POST /fan-photos': 'networkError' },
    });
    jest.mocked(platform.mediaLibrary.pickMedia).mockResolvedValue([buildPickedMedia()]);
    await pressControl('Choose a photo');
    await typeText('Caption', 'Lot C');
    await pressControl('Share photo');

    server.setResponses({ 'POST /fan-photos': ownPhoto });
    await pressControl('Share photo');

    const [first, second] = server.getRequests('POST /fan-photos');
    expect(first).toMatchObject({
      headers: { 'Idempotency-Key': expect.any(String) },
      body: { caption: 'Lot C' },
    });
    expect(second).toEqual(first);
    expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeVisible();
  });
});

describe('media in a post', () => {
  const PhotoPost = () => <MediaGrid media={photos} />;
  const ClipPosts = () => ['first', 'second'].map(id => <MediaGrid key={id} media={[buildClip(id)]} />);
  const listPausedStates = () => screen.UNSAFE_getAllByType(Video).map(video => video.props.paused);

  async function playFirstPausedClip() {
    const [playButton] = screen.getAllByRole('button', { name: 'Play clip' });
    fireEvent.press(playButton);
    await advanceTime();
  }

  test('a tap opens the viewer at that photo', async () => {
    const { onNavigate } = await renderScreen(PhotoPost);

    await pressControl('Photo 2 of 2');

    expect(onNavigate).toHaveBeenCalledWith({
      name: 'MediaViewer',
      params: { media: photos, initialIndex: 1 },
    });
  });

  test('a denied long-press save offers Settings', async () => {
    const { platform } = await renderScreen(PhotoPost);
    jest.mocked(platform.mediaLibrary.saveToCameraRoll).mockResolvedValue('denied');

    await selectFromLongPressMenu(platform, 'Photo 1 of 2', 'Save to camera roll');

    expect(platform.openSettings).toHaveBeenCalledTimes(1);
  });

  test('starting a clip pauses the other one', async () => {
    await renderScreen(ClipPosts);
    await playFirstPausedClip();

    await playFirstPausedClip();

    expect(listPausedStates()).toEqual([true, false]);
  });

  test('a clip pauses when it scrolls off screen', async () => {
    await renderScreen(ClipPosts);
    await playFirstPausedClip();

    jest.mocked(View.prototype.measureInWindow).mockImplementationOnce(report => report(0, -300, 360, 200));
    await advanceTime(1000);

    expect(listPausedStates()).toEqual([true, true]);
  });

  test('a clip pauses in the background', async () => {
    await renderScreen(ClipPosts);
    await playFirstPausedClip();

    await setAppState('background');

    expect(listPausedStates()).toEqual([true, true]);
  });
});
