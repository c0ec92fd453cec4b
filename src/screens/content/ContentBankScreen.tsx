import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import type { BankFilter } from '../../api/schema';
import { BankItemRow } from '../../components/content/BankItemRow';
import { banks } from '../../components/content/banks';
import {
  Button,
  EmptyState,
  ListSkeleton,
  PagedList,
  Screen,
  SearchField,
  SegmentedControl,
} from '../../components/ui';
import { useBankItems } from '../../hooks/content/useBanks';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';

const MAX_SEARCH_LENGTH = 100;

const filterOptions: { value: BankFilter; label: string }[] = [
  { value: 'active', label: 'Active' },
  { value: 'unused', label: 'Unused' },
  { value: 'scheduled', label: 'Scheduled' },
  { value: 'retired', label: 'Retired' },
];

const emptyStates = {
  active: { title: 'This bank is empty', message: 'Add more so that fans have something to play.' },
  unused: {
    title: 'Everything has been used',
    message: 'The oldest ones come around again until you add more.',
  },
  scheduled: { title: 'Nothing scheduled', message: 'Open any item and pick its day.' },
  retired: { title: 'Nothing retired', message: 'Items that you retire or void end up here.' },
  search: { icon: MagnifyingGlassIcon, title: 'No matches', message: 'Try other words or another filter.' },
};

export function ContentBankScreen({ navigation, route }: ScreenProps<'ContentBank'>) {
  const { bank } = route.params;
  const { title, itemName, icon, color } = banks[bank];
  const [filter, setFilter] = useState<BankFilter>('active');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  return (
    <Screen
      title={title}
      tint={color}
      scrolls={false}
      footer={
        <Button
          label={`Add a ${itemName}`}
          icon={PlusIcon}
          onPress={() => navigation.navigate('EditBankItem', { bank })}
        />
      }
    >
      <SearchField
        label={`Search ${title.toLowerCase()}`}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_SEARCH_LENGTH}
      />
      <SegmentedControl options={filterOptions} value={filter} onChange={setFilter} />
      <PagedList
        key={`${filter}:${search}`}
        query={useBankItems(bank, filter, search)}
        getKey={item => item.id}
        renderItem={item => <BankItemRow item={item} showsLastUse />}
        skeleton={<ListSkeleton leading="none" />}
        empty={<EmptyState icon={icon} color={color} {...emptyStates[search ? 'search' : filter]} />}
      />
    </Screen>
  );
}
