import { StyleSheet } from 'react-native';
import type { Show } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles';
import { Button, Card, Row } from '../ui';
import { ShowRow } from './ShowRow';
import { ShowStateButton } from './ShowStateButton';

export function ManagedShowCard({ show, onEditReplay }: { show: Show; onEditReplay(): void }) {
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      <ShowRow show={show} />
      <Row gap="sm">
        <Button
          label="Edit"
          aria-label={`Edit ${show.title}`}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('ShowEditor', { showId: show.id })}
          style={styles.button}
        />
        {show.state === 'ended' ? (
          <Button
            label={show.replayUrl ? 'Change replay' : 'Attach replay'}
            variant={show.replayUrl ? 'secondary' : 'primary'}
            size="small"
            onPress={onEditReplay}
            style={styles.button}
          />
        ) : (
          <ShowStateButton show={show} style={styles.button} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  button: { flex: 1 },
});
