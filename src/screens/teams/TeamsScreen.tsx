import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { TeamBrowser } from '../../components/teams/TeamBrowser';
import { TeamsSkeleton } from '../../components/teams/TeamSkeletons';
import { HeaderPill, Icon, QueryView, Screen } from '../../components/ui';
import { useSports } from '../../hooks/sports/useSports';
import type { ScreenProps } from '../../navigation/types';

export function TeamsScreen({ navigation }: ScreenProps<'Teams'>) {
  const sportsQuery = useSports();
  return (
    <Screen
      title="Teams"
      scrolls={false}
      headerRight={
        <HeaderPill
          icon={<Icon source={BinocularsIcon} size={16} color="accent" weight="fill" />}
          text="Recruiting"
          label="Recruiting board"
          onPress={() => navigation.navigate('Recruiting')}
        />
      }
    >
      <QueryView query={sportsQuery} skeleton={<TeamsSkeleton />}>
        {sports => <TeamBrowser sports={sports} />}
      </QueryView>
    </Screen>
  );
}
