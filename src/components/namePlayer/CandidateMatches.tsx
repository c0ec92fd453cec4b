import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { NamePlayerCandidate } from '../../api/schema';
import { formatCount } from '../../utils/text';
import { Avatar, Icon, ListRow, RowGroup, Text, Touchable } from '../ui';
import { searchCandidates } from './searchCandidates';

const MAX_MATCH_COUNT = 5;

interface CandidateMatchesProps {
  candidates: NamePlayerCandidate[];
  searchText: string;
  selectedId: string | undefined;
  disabled: boolean;
  onSelect(playerId: string): void;
}

export function CandidateMatches({
  candidates,
  searchText,
  selectedId,
  disabled,
  onSelect,
}: CandidateMatchesProps) {
  const matches = searchCandidates(candidates, searchText);
  if (matches.length === 0) {
    return (
      <RowGroup>
        <ListRow
          title="No player left by that name"
          subtitle="Check the spelling, or try just the last name."
        />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup>
        {matches.slice(0, MAX_MATCH_COUNT).map(({ id, name, sportName }) => (
          <Touchable
            key={id}
            role="radio"
            aria-label={`${name}, ${sportName}`}
            aria-checked={id === selectedId}
            disabled={disabled}
            onPress={() => onSelect(id)}
          >
            <ListRow
              leading={<Avatar name={name} size={30} />}
              title={name}
              trailing={
                id === selectedId ? (
                  <Icon source={CheckCircleIcon} color="orange" weight="fill" />
                ) : (
                  <Text variant="caption" color="muted">
                    {sportName}
                  </Text>
                )
              }
            />
          </Touchable>
        ))}
      </RowGroup>
      {matches.length > MAX_MATCH_COUNT && (
        <Text variant="caption" color="muted" align="center">
          {formatCount(matches.length - MAX_MATCH_COUNT, 'more player')}. Keep typing to narrow it down.
        </Text>
      )}
    </>
  );
}
