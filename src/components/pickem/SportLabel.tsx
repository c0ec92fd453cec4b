import { StyleSheet } from 'react-native';
import { useSportName } from '../../hooks/sports/useSports';
import { getSportAppearance } from '../sports/sportAppearance';
import { Icon, Row, Text } from '../ui';

/** A sport's icon and name, in the space that its row leaves. */
export function SportLabel({ sportId }: { sportId: string }) {
  const { icon, color } = getSportAppearance(sportId);
  const sportName = useSportName(sportId);
  return (
    <Row fill gap="xs">
      <Icon source={icon} size={14} color={color} weight="fill" />
      <Text variant="badge" color="muted" numberOfLines={1} style={styles.name}>
        {sportName}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
