import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { useState } from 'react';
import type { TicketGame } from '../../api/schema';
import { useAvailableListings, useOwnListings, useTicketGames } from '../../hooks/tickets/useListings';
import { formatGameDay } from '../../utils/gameFormat';
import { ChipPicker, EmptyState, PagedList, SegmentedControl } from '../ui';
import { listingListProps } from './listingListProps';
import { ListingRow } from './ListingRow';

const segments = [
  { value: 'available', label: 'Available' },
  { value: 'own', label: 'My listings' },
] as const;

function buildGameOption({ game }: TicketGame) {
  const opponent = game.home.isUniversity ? `vs ${game.awayTeam}` : `at ${game.homeTeam}`;
  return { value: game.id, label: `${opponent} · ${formatGameDay(game)}` };
}

function AvailableListings() {
  const [pickedGameId, setPickedGameId] = useState<string>();
  const games = useTicketGames().data ?? [];
  const gameOptions = games.filter(({ listingCount }) => listingCount > 0).map(buildGameOption);
  // The filter ends when its game has no listing left.
  const gameId = gameOptions.find(({ value }) => value === pickedGameId)?.value;
  return (
    <>
      {gameOptions.length > 0 && (
        <ChipPicker
          options={[{ value: undefined, label: 'All games' }, ...gameOptions]}
          value={gameId}
          onChange={setPickedGameId}
        />
      )}
      <PagedList
        key={gameId}
        {...listingListProps}
        query={useAvailableListings(gameId)}
        renderItem={thread => <ListingRow thread={thread} hidesState />}
        empty={
          <EmptyState
            icon={TicketIcon}
            color="green"
            title="No tickets listed"
            message="Have seats you can't use? List them for another fan."
          />
        }
      />
    </>
  );
}

function OwnListings() {
  return (
    <PagedList
      {...listingListProps}
      query={useOwnListings()}
      renderItem={thread => <ListingRow thread={thread} />}
      empty={
        <EmptyState
          icon={TicketIcon}
          color="green"
          title="You have no listings"
          message="List your spare seats and follow them here."
        />
      }
    />
  );
}

export function TicketExchange() {
  const [segment, setSegment] = useState<(typeof segments)[number]['value']>('available');
  return (
    <>
      <SegmentedControl options={segments} value={segment} onChange={setSegment} />
      {segment === 'own' ? <OwnListings /> : <AvailableListings />}
    </>
  );
}
