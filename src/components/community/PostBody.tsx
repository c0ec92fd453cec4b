import type { Reply, Thread } from '../../api/schema';
import { Text } from '../ui';

export function PostBody({ post: { body, editedAt } }: { post: Thread | Reply }) {
  if (!body && !editedAt) return null;
  return (
    <Text selectable>
      {body}
      {editedAt ? (
        <Text variant="caption" color="muted">
          {body ? ' (edited)' : 'Edited'}
        </Text>
      ) : null}
    </Text>
  );
}
