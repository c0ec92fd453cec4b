import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { Prospect } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createThemedStyles, mixColors, radii, sizes, spacing } from '../../styles';
import { Age, Column, Icon, Row, Text, Touchable } from '../ui';

export function ProspectNotes({ prospect }: { prospect: Prospect }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  if (prospect.notesLocked) {
    return (
      <Touchable
        aria-label={`Unlock the insider notes on ${prospect.name}`}
        onPress={() => navigation.navigate('Paywall', { nextPath: '/recruiting' })}
      >
        <Row gap="sm" style={styles.panel}>
          <Icon source={LockSimpleIcon} size={16} color="coin" weight="fill" />
          <Column fill>
            <Text variant="captionStrong">Insider notes</Text>
          </Column>
          <Text variant="captionStrong" color="coin">
            Premium
          </Text>
        </Row>
      </Touchable>
    );
  }
  if (!prospect.notes) return null;
  return (
    <Column gap="xs" style={styles.panel}>
      <Row justify="space-between">
        <Text variant="overline" color="coin">
          Insider notes
        </Text>
        <Text variant="caption" color="muted">
          <Age timestamp={prospect.updatedAt} />
        </Text>
      </Row>
      <Text>{prospect.notes}</Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, fills }) => ({
  panel: {
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: mixColors(colors.surface, fills.coin, 0.1),
  },
}));
