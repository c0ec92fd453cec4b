import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import type { ProspectStatus } from '../../api/schema';
import { ClassSummary } from '../../components/recruiting/ClassSummary';
import { ProspectCard } from '../../components/recruiting/ProspectCard';
import { statusOptions } from '../../components/recruiting/prospectStatuses';
import { RecruitingSkeleton } from '../../components/recruiting/RecruitingSkeleton';
import { buildSportFilterOptions } from '../../components/sports/sportOptions';
import { ChipPicker, EmptyState, HeaderIcons, IconButton, PagedList, Screen } from '../../components/ui';
import { useProfile } from '../../hooks/profile/useProfile';
import { useProspects } from '../../hooks/recruiting/useProspects';
import { useSports } from '../../hooks/sports/useSports';
import type { ScreenProps } from '../../navigation/types';

export function RecruitingScreen({ navigation }: ScreenProps<'Recruiting'>) {
  const [sportId, setSportId] = useState<string>();
  const [status, setStatus] = useState<ProspectStatus>();
  const { data: sports = [] } = useSports();
  const prospectsQuery = useProspects({ sportId, status });
  const canEdit = useProfile().role !== 'fan';
  const firstPage = prospectsQuery.data?.pages[0];

  function clearFilters() {
    setSportId(undefined);
    setStatus(undefined);
  }

  function addProspect() {
    navigation.navigate('ProspectEditor', { sportId });
  }

  const emptyState =
    sportId || status ? (
      <EmptyState
        icon={BinocularsIcon}
        title="No prospects match"
        message="Nobody on the board fits these filters."
        action={{ label: 'Show everyone', onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon={BinocularsIcon}
        title="No prospects yet"
        message="Our insiders add names as the class takes shape."
        action={
          canEdit
            ? { label: 'Add the first one', onPress: addProspect }
            : { label: 'See the rosters', onPress: () => navigation.popTo('Teams') }
        }
      />
    );

  return (
    <Screen
      title="Recruiting"
      scrolls={false}
      headerRight={
        canEdit && (
          <HeaderIcons>
            <IconButton icon={PlusIcon} label="Add prospect" onPress={addProspect} />
          </HeaderIcons>
        )
      }
    >
      <ChipPicker options={buildSportFilterOptions(sports)} value={sportId} onChange={setSportId} />
      <ChipPicker
        options={[{ value: undefined, label: 'Any status' }, ...statusOptions]}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        key={`${sportId}/${status}`}
        query={prospectsQuery}
        appearance="spaced"
        getKey={prospect => prospect.id}
        header={firstPage?.items.length ? <ClassSummary summary={firstPage.summary} /> : undefined}
        renderItem={prospect => (
          <ProspectCard
            prospect={prospect}
            sportName={sports.find(({ id }) => id === prospect.sportId)?.name}
            onEdit={
              canEdit ? () => navigation.navigate('ProspectEditor', { prospectId: prospect.id }) : undefined
            }
          />
        )}
        skeleton={<RecruitingSkeleton />}
        empty={emptyState}
      />
    </Screen>
  );
}
