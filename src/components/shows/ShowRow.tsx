import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { PlayCircleIcon } from 'phosphor-react-native/src/icons/PlayCircle';
import { StyleSheet } from 'react-native';
import type { Show } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles';
import { getDisplayName } from '../profile/UserLabel';
import { Column, Icon, Text, Touchable } from '../ui';
import { ShowThumbnail } from './ShowArt';
import { ShowStatus } from './ShowStatus';

export function ShowRow({ show }: { show: Show }) {
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Show', { showId: show.id })} style={styles.row}>
      <ShowThumbnail show={show} width={88} />
      <Column fill gap="xxs">
        <ShowStatus show={show} />
        <Text variant="bodyStrong" numberOfLines={2}>
          {show.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          with {getDisplayName(show.host)}
        </Text>
      </Column>
      {show.replayUrl ? (
        <Icon source={PlayCircleIcon} size={28} weight="fill" />
      ) : (
        <Icon source={CaretRightIcon} size={16} color="muted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
