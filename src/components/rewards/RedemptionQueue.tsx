import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import { useState } from 'react';
import { useRedemptionQueue } from '../../hooks/rewards/useRedemptionQueue';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { ActionCardsSkeleton, ChipPicker, EmptyState, OfflineNotice, PagedList, SearchField } from '../ui';
import { RedemptionQueueCard } from './RedemptionQueueCard';

type OpenState = 'requested' | 'approved';

const MAX_SEARCH_LENGTH = 30;

const stateOptions: { value: OpenState; label: string }[] = [
  { value: 'requested', label: 'To review' },
  { value: 'approved', label: 'Awaiting pickup' },
];

const emptyStates = {
  requested: { icon: TrayIcon, title: 'All caught up', message: 'New reward requests show up here.' },
  approved: {
    icon: TicketIcon,
    title: 'Nothing to hand over',
    message: 'Approved rewards wait here until pickup.',
  },
  search: {
    icon: MagnifyingGlassIcon,
    title: 'No such claim code',
    message: "Check it against the fan's screen.",
  },
};

/** The moderators' queue with its search by claim code. Use it in a `Screen` with `scrolls={false}`. */
export function RedemptionQueue() {
  const [state, setState] = useState<OpenState>('requested');
  const [searchText, setSearchText] = useState('');
  const claimCode = useDebouncedValue(searchText.trim());
  const listKind = claimCode ? 'search' : state;

  function selectState(nextState: OpenState) {
    setState(nextState);
    setSearchText('');
  }

  return (
    <>
      <SearchField
        label="Find a claim code"
        value={searchText}
        onChangeText={setSearchText}
        autoCapitalize="characters"
        keyboardType="ascii-capable"
        maxLength={MAX_SEARCH_LENGTH}
      />
      <ChipPicker options={stateOptions} value={claimCode ? undefined : state} onChange={selectState} />
      <OfflineNotice action="review requests" />
      <PagedList
        key={listKind}
        query={useRedemptionQueue(state, claimCode)}
        appearance="spaced"
        getKey={item => item.redemption.id}
        renderItem={item => <RedemptionQueueCard item={item} />}
        skeleton={<ActionCardsSkeleton leading="tile" trailing="badge" buttonCount={3} />}
        empty={<EmptyState color="coin" {...emptyStates[listKind]} />}
      />
    </>
  );
}
