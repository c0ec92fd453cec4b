import { NewspaperIcon } from 'phosphor-react-native/src/icons/Newspaper';
import { EmptyState, Screen } from '../../components/ui';

export function HomeScreen() {
  return (
    <Screen kind="tab" title="Home">
      <EmptyState icon={NewspaperIcon} title="No news yet" message="Games, shows and stories appear here." />
    </Screen>
  );
}
