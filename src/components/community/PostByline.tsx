import { StyleSheet } from 'react-native';
import type { UserSummary } from '../../api/schema';
import { UserLabel } from '../profile/UserLabel';
import { Age, Text } from '../ui';

interface PostBylineProps {
  author: UserSummary | undefined;
  timestamp: string;
}

export function PostByline({ author, timestamp }: PostBylineProps) {
  return (
    <UserLabel user={author}>
      <Text variant="caption" color="muted" style={styles.age}>
        <Age timestamp={timestamp} />
      </Text>
    </UserLabel>
  );
}

const styles = StyleSheet.create({
  age: { flexShrink: 0 },
});
