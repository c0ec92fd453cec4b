import { View } from 'react-native';
import type { Show } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createThemedStyles, radii, spacing } from '../../styles';
import { getDisplayName } from '../profile/UserLabel';
import { Card, Column, Row, Text } from '../ui';
import { VideoFrame } from '../video/VideoFrame';
import { ShowPoster, ShowThumbnail } from './ShowArt';
import { ShowStatus } from './ShowStatus';

/** A card that opens a live or upcoming show. A large one has the poster at full width. */
export function ShowBanner({ show, isLarge = false }: { show: Show; isLarge?: boolean }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isLive = show.state === 'live';
  return (
    <Card onPress={() => navigation.navigate('Show', { showId: show.id })} style={styles.card}>
      {isLarge && (
        <VideoFrame>
          <ShowPoster />
        </VideoFrame>
      )}
      <Row gap="md" style={isLarge ? styles.largeContent : styles.content}>
        {!isLarge && <ShowThumbnail show={show} width={72} />}
        <Column fill>
          <ShowStatus show={show} />
          <Text variant={isLarge ? 'subtitle' : 'bodyStrong'} numberOfLines={2}>
            {show.title}
          </Text>
          {isLarge && (
            <Text variant="caption" color="muted">
              with {getDisplayName(show.host)}
            </Text>
          )}
        </Column>
        <View style={[styles.action, isLive && styles.liveAction]}>
          <Text variant="captionStrong" color={isLive ? 'inverseText' : 'text'}>
            {isLive ? 'Watch' : 'Details'}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0 },
  content: { padding: spacing.sm + spacing.xxs },
  largeContent: { padding: spacing.lg },
  action: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
  liveAction: { backgroundColor: colors.text },
}));
