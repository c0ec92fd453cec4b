import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import type { UserSummary } from '../../api/schema';
import { useMuteStatus } from '../../hooks/moderation/useMutes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatDate } from '../../utils/time';
import { Button, IconTile, ListRow, ListSkeleton, QueryView, RowGroup, SectionHeader } from '../ui';
import { UnmuteButton } from './UnmuteButton';

/** The moderators' section of a user's profile. */
export function MuteControls({ user }: { user: UserSummary }) {
  const navigation = useAppNavigation();
  const query = useMuteStatus(user.id);
  return (
    <>
      <SectionHeader title="Moderation" />
      <QueryView query={query} skeleton={<ListSkeleton count={1} leading="tile" trailing="button" />}>
        {({ mutedUntil }) => (
          <RowGroup>
            {mutedUntil ? (
              <ListRow
                title="Muted"
                subtitle={`Until ${formatDate(mutedUntil, 'monthDayTime')}`}
                leading={<IconTile icon={SpeakerSlashIcon} color="warning" size={36} />}
                trailing={<UnmuteButton user={user} />}
              />
            ) : (
              <ListRow
                title="Can post and chat"
                leading={<IconTile icon={SpeakerHighIcon} color="success" size={36} />}
                trailing={
                  <Button
                    label="Mute"
                    variant="danger"
                    size="small"
                    requiresNetwork
                    onPress={() => navigation.navigate('MuteUser', { user })}
                  />
                }
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}
