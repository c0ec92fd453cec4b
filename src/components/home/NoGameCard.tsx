import { StyleSheet } from 'react-native';
import { CoverArt } from '../../assets/art/cover/CoverArt';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { applyOpacity, fixedColors, spacing } from '../../styles';
import { Button, Card, DarkSurface, Gradient, Text } from '../ui';

export function NoGameCard() {
  const navigation = useAppNavigation();
  return (
    <DarkSurface>
      <Card style={styles.card}>
        <CoverArt sportId="football" scene="venue" />
        <Gradient
          colors={[applyOpacity(fixedColors.black, 0), applyOpacity(fixedColors.black, 0.88)]}
          locations={[0.3, 0.62]}
        />
        <Text variant="display">No games scheduled</Text>
        <Text>Keep your streak going until the next one.</Text>
        <Button
          label="Play today's games"
          size="small"
          onPress={() => navigation.navigate('Tabs', { screen: 'Arcade' })}
          style={styles.action}
        />
      </Card>
    </DarkSurface>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 280, justifyContent: 'flex-end' },
  action: { alignSelf: 'flex-start', marginTop: spacing.md },
});
