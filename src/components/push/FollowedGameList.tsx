import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { Fragment } from 'react';
import type { FollowState, GameFollowList } from '../../api/schema';
import { usePushCapability } from '../../hooks/push/useDeviceRegistration';
import { GameRow } from '../gameDay/GameRow';
import { IconTile, ListRow, OfflineNotice, RowGroup, SectionHeader } from '../ui';
import { FollowedGameCard } from './FollowedGameCard';
import { LockScreenNotice } from './LockScreenNotice';

export function FollowedGameList({ list }: { list: GameFollowList }) {
  const capability = usePushCapability();
  const filterFollows = (state: FollowState) => list.items.filter(follow => follow.state === state);
  const endedFollows = filterFollows('ended');
  const sections = [
    { title: 'On now', follows: filterFollows('active') },
    { title: 'Coming up', follows: filterFollows('pending') },
  ].filter(section => section.follows.length > 0);

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={DeviceMobileIcon} color="accent" />}
          title={`Following ${list.items.length - endedFollows.length} of ${list.limit} games`}
          subtitle="Live on your lock screen, start to finish."
        />
      </RowGroup>
      {capability && capability !== 'liveActivities' && <LockScreenNotice capability={capability} />}
      <OfflineNotice action="unfollow a game" />
      {sections.map(({ title, follows }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          {follows.map(follow => (
            <FollowedGameCard key={follow.gameId} follow={follow} />
          ))}
        </Fragment>
      ))}
      {endedFollows.length > 0 && (
        <>
          <SectionHeader title="Ended" />
          <RowGroup>
            {endedFollows.map(({ game }) => (
              <GameRow key={game.id} game={game} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
