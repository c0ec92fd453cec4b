import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { Prospect } from '../../api/schema';
import { joinDetails } from '../../utils/text';
import { Avatar, Badge, Card, Column, IconButton, Row, Text } from '../ui';
import { ProspectNotes } from './ProspectNotes';
import { statusBadges } from './prospectStatuses';
import { StarRating } from './StarRating';

interface ProspectCardProps {
  prospect: Prospect;
  sportName: string | undefined;
  onEdit?(): void;
}

export function ProspectCard({ prospect, sportName, onEdit }: ProspectCardProps) {
  const origin = joinDetails(prospect.school, prospect.hometown);
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <Avatar name={prospect.name} size={48} />
          <Column fill>
            <Text variant="headline" role="heading">
              {prospect.name}
            </Text>
            <Text variant="caption">
              {joinDetails(prospect.position, sportName, String(prospect.classYear))}
            </Text>
            {origin !== '' && (
              <Text variant="caption" color="muted">
                {origin}
              </Text>
            )}
          </Column>
          {onEdit && (
            <IconButton
              icon={PencilSimpleIcon}
              label={`Edit ${prospect.name}`}
              fill="raised"
              weight="regular"
              onPress={onEdit}
            />
          )}
        </Row>
        <Row gap="sm" justify="space-between" wrap>
          <StarRating stars={prospect.stars} />
          <Row gap="sm">
            {prospect.isTransfer && <Badge label="Transfer" />}
            <Badge {...statusBadges[prospect.status]} />
          </Row>
        </Row>
        <ProspectNotes prospect={prospect} />
      </Column>
    </Card>
  );
}
