import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { View } from 'react-native';
import type { StreakDay } from '../../api/schema';
import { applyOpacity, createThemedStyles, radii } from '../../styles';
import { formatDate } from '../../utils/time';
import { Column, Icon, Row, Text } from '../ui';

/** The seven days that lead to the next streak bonus. */
export function StreakCycle({ days }: { days: StreakDay[] }) {
  const styles = useStyles();
  const playedCount = days.filter(day => day.played).length;
  return (
    <Row
      justify="space-between"
      accessible
      aria-label={`${playedCount} of ${days.length} days toward the bonus`}
    >
      {days.map(({ date, played, isToday }, index) => (
        <Column key={date} align="center" gap="xs">
          <View style={[styles.circle, isToday && !played && styles.today, played && styles.played]}>
            {played && <Icon source={CheckIcon} size={16} color="onBright" weight="bold" />}
            {!played && index === days.length - 1 && (
              <Icon source={GiftIcon} size={17} color="coin" weight="fill" />
            )}
          </View>
          <Text variant="badge" maxFontSizeMultiplier={1.2} style={!isToday && styles.otherDayLabel}>
            {isToday ? 'Today' : formatDate(date, 'weekday')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, fills }) => ({
  circle: {
    width: 32,
    height: 32,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: applyOpacity(colors.text, 0.1),
  },
  today: { borderWidth: 1, borderStyle: 'dashed', borderColor: fills.coin },
  played: { backgroundColor: fills.streak },
  otherDayLabel: { opacity: 0.75 },
}));
