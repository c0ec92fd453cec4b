import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { StyleSheet, View } from 'react-native';
import type { Show } from '../../api/schema';
import { useHasPassed } from '../../hooks/useClock';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { applyOpacity, fixedColors, radii, spacing } from '../../styles';
import { Countdown, IconButton, OfflineBadge, Text } from '../ui';
import { VideoFrame, VideoOverlay } from '../video/VideoFrame';
import { VideoPlayer } from '../video/VideoPlayer';
import { ShowPoster } from './ShowArt';

function OffAirOverlay({ show }: { show: Show }) {
  const isDue = useHasPassed(show.startAt);
  const hasEnded = show.state === 'ended';
  const startLabel = isDue ? (
    'Starting soon'
  ) : (
    <>
      Live in{' '}
      <Text variant="display" tabular style={styles.countdown}>
        <Countdown endsAt={show.startAt} />
      </Text>
    </>
  );
  return (
    <VideoOverlay>
      <Text variant="display" align="center" tabular>
        {hasEnded ? "That's a wrap" : startLabel}
      </Text>
      <Text variant="caption" align="center">
        {hasEnded ? "The replay will play here once it's posted." : 'The show starts here automatically.'}
      </Text>
    </VideoOverlay>
  );
}

/** The stream, the replay or the wait for either, under the button that closes the screen. */
export function ShowVideo({ show }: { show: Show }) {
  const navigation = useAppNavigation();
  const isLive = show.state === 'live';
  const url = isLive ? show.streamUrl : show.replayUrl;
  return (
    <View>
      {url ? (
        <VideoPlayer url={url} isLive={isLive} autoPlays poster={<ShowPoster />} />
      ) : (
        <VideoFrame>
          <ShowPoster />
          <OffAirOverlay show={show} />
        </VideoFrame>
      )}
      <View style={styles.closeButton}>
        <IconButton icon={CaretDownIcon} label="Close" color="onDark" onPress={navigation.goBack} />
      </View>
      <View style={styles.offlineBadge}>
        <OfflineBadge />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  closeButton: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(fixedColors.black, 0.25),
  },
  // In uppercase, the duration "3d" reads as "3D".
  countdown: { textTransform: 'none' },
  offlineBadge: { position: 'absolute', top: spacing.lg, right: spacing.gutter },
});
