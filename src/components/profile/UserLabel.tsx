import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { UserSummary } from '../../api/schema';
import { spacing } from '../../styles';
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

/** A handle, followed by its badge and `children`, which move to a second line when the handle needs the room. */
export function UserLabel({ user, children }: { user: UserSummary | undefined; children?: ReactNode }) {
  return (
    <Row wrap style={styles.label}>
      <Text variant="bodyStrong" color={user ? 'text' : 'muted'} numberOfLines={1} style={styles.shrinkable}>
        {getDisplayName(user)}
      </Text>
      <Row gap="sm">
        {user && <UserBadge user={user} />}
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, columnGap: spacing.sm, rowGap: spacing.xxs },
  shrinkable: { flexShrink: 1 },
});
