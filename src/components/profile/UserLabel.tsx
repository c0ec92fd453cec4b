import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { UserSummary } from '../../api/schema';
import { Badge, Row, Text } from '../ui';
import { flairs } from './flairs';

/** The staff role, or else the flair. */
export function UserBadge({ user }: { user: Pick<UserSummary, 'role' | 'flairId'> }) {
  if (user.role === 'insider') return <Badge label="Insider" color="accentText" />;
  if (user.role === 'moderator') return <Badge label="Mod" color="success" />;
  const flair = flairs.find(({ value }) => value === user.flairId);
  return flair ? <Badge label={flair.label} /> : null;
}

export function getDisplayName(user: UserSummary | undefined): string {
  return user?.handle ?? 'deleted user';
}

/** A handle and its badge on one line, followed by `children`. */
export function UserLabel({ user, children }: { user: UserSummary | undefined; children?: ReactNode }) {
  return (
    <Row gap="sm" style={styles.shrinkable}>
      <Text variant="bodyStrong" color={user ? 'text' : 'muted'} numberOfLines={1} style={styles.shrinkable}>
        {getDisplayName(user)}
      </Text>
      {user && <UserBadge user={user} />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
});
