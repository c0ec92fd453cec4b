import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { NewspaperIcon } from 'phosphor-react-native/src/icons/Newspaper';
import { PlayCircleIcon } from 'phosphor-react-native/src/icons/PlayCircle';
import { StyleSheet } from 'react-native';
import type { CatchUpBullet } from '../../api/schema';
import { sizes, type ColorToken } from '../../styles';
import { preventScoreLineBreaks } from '../../utils/text';
import { getSportAppearance } from '../sports/sportAppearance';
import { Column, Icon, IconTile, Row, Text, Touchable, type IconSource } from '../ui';

const tilesByKind = {
  news: { icon: NewspaperIcon, color: 'blue' },
  thread: { icon: ChatsCircleIcon, color: 'violet' },
  recruiting: { icon: BinocularsIcon, color: 'orange' },
  show: { icon: PlayCircleIcon, color: 'red' },
} as const;

function getTile({ kind, sportId = '', locked }: CatchUpBullet): { icon: IconSource; color: ColorToken } {
  if (locked) return { icon: LockKeyIcon, color: 'coin' };
  return kind === 'game' ? { icon: getSportAppearance(sportId).icon, color: 'green' } : tilesByKind[kind];
}

export function CatchUpBulletRow({ bullet, onPress }: { bullet: CatchUpBullet; onPress(): void }) {
  return (
    <Touchable role="link" onPress={() => onPress()} style={styles.target}>
      <Row gap="md" align="flex-start">
        <IconTile {...getTile(bullet)} size={36} />
        <Column fill gap="xxs">
          <Text>{preventScoreLineBreaks(bullet.text)}</Text>
          <Row gap="xs">
            <Text variant="caption" color="muted">
              {bullet.locked ? `${bullet.sourceLabel} · Premium` : bullet.sourceLabel}
            </Text>
            <Icon source={CaretRightIcon} size={12} color="muted" weight="bold" />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget },
});
