import { useState } from 'react';
import { inputRules } from '../../api/inputRules';
import { OpponentList } from '../../components/showdown/OpponentList';
import { ListSkeleton, OfflineNotice, QueryView, Screen, SearchField } from '../../components/ui';
import { useOpponentSearch } from '../../hooks/showdown/useShowdownLobby';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

/** Drops what a handle cannot contain, such as a leading "@". */
function extractHandlePrefix(text: string): string {
  return text.replace(/\W/g, '').slice(0, inputRules.ShowdownChallengeInput.handle.maxLength);
}

export function ShowdownChallengeScreen() {
  const [searchText, setSearchText] = useState('');
  const prefix = useDebouncedValue(extractHandlePrefix(searchText));
  const query = useOpponentSearch(prefix);
  return (
    <Screen title="Challenge a fan" tint="red">
      <SearchField
        label="Search by handle"
        value={searchText}
        onChangeText={setSearchText}
        keyboardType="ascii-capable"
      />
      <OfflineNotice action="send a challenge" />
      <QueryView query={query} skeleton={<ListSkeleton count={4} trailing="button" />}>
        {opponents => <OpponentList opponents={opponents} prefix={prefix} />}
      </QueryView>
    </Screen>
  );
}
