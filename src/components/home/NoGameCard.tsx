import { StyleSheet, View } from 'react-native';
import { CoverArt } from '../../assets/art/cover/CoverArt';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { applyOpacity, fixedColors, spacing } from '../../styles';
import { Button, Card, DarkSurface, Gradient, Text } from '../ui';

export function NoGameCard() {
  const navigation = useAppNavigation();
  return (
    <DarkSurface>
      <Card style={styles.card}>
        <View style={styles.art}>
          <CoverArt sportId="football" scene="venue" />
          <Gradient
            colors={[
              applyOpacity(fixedColors.black, 0),
              applyOpacity(fixedColors.black, 0.88),
              fixedColors.black,
            ]}
            locations={[0.3, 0.62, 1]}
          />
        </View>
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
  // Larger text grows the card downward, away from the art.
  card: { paddingTop: 172, backgroundColor: fixedColors.black },
  art: { position: 'absolute', top: 0, left: 0, right: 0, height: 280 },
  action: { alignSelf: 'flex-start', marginTop: spacing.md },
});
