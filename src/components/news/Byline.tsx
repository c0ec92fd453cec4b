import type { InsiderItem } from '../../api/schema';
import { joinDetails } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { UserAvatar } from '../profile/UserAvatar';
import { UserLabel } from '../profile/UserLabel';
import { Column, Row, Text } from '../ui';
import { formatItemLength } from './ItemOverline';

export function Byline({ item }: { item: InsiderItem }) {
  const details = [
    formatDate(item.publishedAt, 'monthDayTime'),
    formatItemLength(item),
    item.editedAt && 'Updated',
  ];
  return (
    <Row gap="md">
      <UserAvatar user={item.author} size={40} />
      <Column fill>
        <UserLabel user={item.author} />
        <Text variant="caption" color="muted">
          {joinDetails(...details)}
        </Text>
      </Column>
    </Row>
  );
}
