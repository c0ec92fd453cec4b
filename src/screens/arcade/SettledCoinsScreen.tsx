import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Coin } from '../../assets/art/Coin';
import { CoinTxnRow } from '../../components/arcade/CoinTxnRow';
import { Confetti } from '../../components/arcade/Confetti';
import { Button, Column, RowGroup, Sheet, Text } from '../../components/ui';
import { useDismissAnnouncements } from '../../hooks/arcade/useArcade';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform';
import { spacing } from '../../styles';
import { formatSignedNumber } from '../../utils/text';

/** Announces the coins that settled since the last announcement. */
export function SettledCoinsScreen({ route, navigation }: ScreenProps<'SettledCoins'>) {
  const { announcements } = route.params;
  const { triggerHaptic } = usePlatform();
  const { mutate: dismissAnnouncements } = useDismissAnnouncements();
  const total = announcements.reduce((sum, { amount }) => sum + amount, 0);

  useEffect(() => {
    triggerHaptic(total > 0 ? 'success' : 'warning');
    dismissAnnouncements(announcements.map(({ gameId }) => gameId));
  }, [announcements, total, dismissAnnouncements, triggerHaptic]);

  return (
    <Sheet
      onClose={navigation.goBack}
      footer={<Button label={total > 0 ? 'Nice' : 'Got it'} onPress={navigation.goBack} />}
    >
      <Column align="center">
        <View style={styles.coin}>
          {total > 0 && <Confetti />}
          <Coin size={84} />
        </View>
        <Text variant="displayLarge" role="heading">
          {formatSignedNumber(total)} coins
        </Text>
        <Text color="muted">{total > 0 ? 'Your results are in.' : 'A result was corrected.'}</Text>
      </Column>
      <RowGroup raised>
        {announcements.map(({ gameId, kind, title, amount }) => (
          <CoinTxnRow key={gameId} reason={kind} amount={amount} detail={title} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  coin: { paddingVertical: spacing.lg },
});
