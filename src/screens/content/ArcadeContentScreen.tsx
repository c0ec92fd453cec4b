import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { ShootingStarIcon } from 'phosphor-react-native/src/icons/ShootingStar';
import { BankTile } from '../../components/content/BankTile';
import { ContentSkeleton } from '../../components/content/ContentSkeleton';
import { UpcomingDays } from '../../components/content/UpcomingDays';
import { IconTile, ListRow, QueryView, Row, RowGroup, Screen, SectionHeader } from '../../components/ui';
import { useContentOverview } from '../../hooks/content/useBanks';
import type { ScreenProps } from '../../navigation/types';

export function ArcadeContentScreen({ navigation }: ScreenProps<'ArcadeContent'>) {
  const query = useContentOverview();
  return (
    <Screen title="Arcade content" onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<ContentSkeleton />}>
        {({ banks }) => (
          <>
            <SectionHeader title="Banks" detail="Days until anything repeats" />
            <Row gap="sm" align="stretch">
              {banks.map(overview => (
                <BankTile key={overview.bank} overview={overview} />
              ))}
            </Row>
            <RowGroup>
              <ListRow
                title="Void a trivia question"
                leading={<IconTile icon={ProhibitIcon} color="warning" size={32} />}
                onPress={() => navigation.navigate('RecentTrivia')}
              />
              <ListRow
                title="Manage predictions"
                leading={<IconTile icon={ShootingStarIcon} color="pink" size={32} />}
                onPress={() => navigation.navigate('ManagePredictions')}
              />
            </RowGroup>
            <UpcomingDays overviews={banks} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
