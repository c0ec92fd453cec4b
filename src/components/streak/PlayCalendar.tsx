import { addDays } from 'date-fns/addDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../styles';
import { formatDate } from '../../utils/time';
import { Card, IconButton, Row, Text } from '../ui';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

interface PlayCalendarProps {
  today: string;
  /** Oldest first. */
  playedDates: string[];
}

export function PlayCalendar({ today, playedDates }: PlayCalendarProps) {
  const styles = useStyles();
  const [monthsAgo, setMonthsAgo] = useState(0);
  const firstDay = startOfMonth(subMonths(parseISO(today), monthsAgo));
  const maxMonthsAgo = differenceInCalendarMonths(parseISO(today), parseISO(playedDates[0] ?? today));
  const dates = Array.from({ length: getDaysInMonth(firstDay) }, (_, index) =>
    formatDate(addDays(firstDay, index), 'isoDate'),
  );

  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <IconButton
          icon={CaretLeftIcon}
          label="Previous month"
          disabled={monthsAgo >= maxMonthsAgo}
          onPress={() => setMonthsAgo(monthsAgo + 1)}
        />
        <Text variant="section" role="heading">
          {formatDate(firstDay, 'monthYear')}
        </Text>
        <IconButton
          icon={CaretRightIcon}
          label="Next month"
          disabled={monthsAgo === 0}
          onPress={() => setMonthsAgo(monthsAgo - 1)}
        />
      </Row>
      <Row wrap>
        {WEEKDAY_LABELS.map(label => (
          <View key={label} aria-hidden style={styles.cell}>
            <Text variant="badge" color="muted">
              {label}
            </Text>
          </View>
        ))}
        {Array.from({ length: getISODay(firstDay) - 1 }, (_, index) => (
          <View key={index} style={styles.cell} />
        ))}
        {dates.map((date, index) => {
          const isPlayed = playedDates.includes(date);
          const unplayedColor = date === today ? 'text' : 'muted';
          return (
            <View
              key={date}
              accessible
              aria-label={formatDate(date, 'monthDay') + (isPlayed ? ', played' : '')}
              style={styles.cell}
            >
              <View style={[styles.day, date === today && styles.today, isPlayed && styles.played]}>
                <Text
                  variant="captionStrong"
                  color={isPlayed ? 'onBright' : unplayedColor}
                  maxFontSizeMultiplier={1.3}
                >
                  {index + 1}
                </Text>
              </View>
            </View>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ fills }) => ({
  card: { padding: spacing.sm },
  cell: { width: '14.28%', alignItems: 'center', paddingVertical: spacing.xs },
  day: { width: 34, height: 34, borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
  today: { borderWidth: 1.5, borderColor: fills.streak },
  played: { backgroundColor: fills.streak },
}));
