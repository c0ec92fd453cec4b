import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ShowdownSummary } from '../../api/schema';
import { useProfile } from '../../hooks/profile/useProfile';
import { Avatar, Column, Row, Text } from '../ui';
import { getOpponentName } from './showdownText';

/** The two fans above a question, with `children` between them. */
export function ShowdownScoreboard({ summary, children }: { summary: ShowdownSummary; children: ReactNode }) {
  const { handle, frameId } = useProfile();
  return (
    <Row gap="sm">
      <Avatar name={handle} frameId={frameId} />
      <Column fill accessible>
        <Text variant="captionStrong">You</Text>
        <Text variant="caption" tabular style={styles.detail}>
          {summary.ownScore.correctCount} right
        </Text>
      </Column>
      {children}
      <Column fill accessible>
        <Text
          variant="captionStrong"
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
        >
          {getOpponentName(summary)}
        </Text>
        <Text variant="caption" align="right" style={styles.detail}>
          Hidden
        </Text>
      </Column>
      <Avatar name={summary.opponent?.handle} frameId={summary.opponent?.frameId} />
    </Row>
  );
}

const styles = StyleSheet.create({
  detail: { opacity: 0.75 },
});
