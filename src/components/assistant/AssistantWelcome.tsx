import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Logo } from '../../assets/art/Logo';
import { spacing, useTheme } from '../../styles';
import { Column, Glow, IconTile, Row, RowGroup, Text } from '../ui';

const topics = [
  {
    icon: CalendarDotsIcon,
    color: 'red',
    title: 'This week',
    detail: 'The opponent, TV, weather and standings',
  },
  { icon: ChartBarIcon, color: 'blue', title: 'Players', detail: 'Rosters, starters, stats and recruits' },
  { icon: TrophyIcon, color: 'coin', title: 'History', detail: 'Rivalries, records and traditions' },
] as const;

export function AssistantWelcome() {
  const { colors } = useTheme();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <Column align="center" gap="xs">
        <Column aria-hidden align="center" justify="center" style={styles.art}>
          <Glow color={colors.accent} opacity={0.35} />
          <View>
            <Logo size={76} />
          </View>
        </Column>
        <Text variant="display" role="heading" align="center">
          Know your Cardinals
        </Text>
        <Text color="muted" align="center">
          Quick answers, each linked to its source.
        </Text>
      </Column>
      <RowGroup>
        {topics.map(({ icon, color, title, detail }) => (
          <Row key={title} accessible gap="md" style={styles.topic}>
            <IconTile icon={icon} color={color} size={36} />
            <Column fill>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="caption" color="muted">
                {detail}
              </Text>
            </Column>
          </Row>
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingBottom: spacing.sm },
  art: { width: 150, height: 150, marginVertical: -spacing.lg },
  topic: { paddingVertical: spacing.md },
});
