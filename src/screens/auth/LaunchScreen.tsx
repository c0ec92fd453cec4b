import { ActivityIndicator, View } from 'react-native';
import { Logo } from '../../assets/art/Logo';
import { Column, QueryView, Screen } from '../../components/ui';
import { useProfileQuery } from '../../hooks/profile/useProfile';
import { useTheme } from '../../styles';

/** Shown until the stored session and its profile have loaded. */
export function LaunchScreen() {
  const { colors } = useTheme();
  const loadingView = (
    <Column fill align="center" justify="center" gap="xl">
      <Logo size={100} />
      <ActivityIndicator color={colors.muted} accessible accessibilityLabel="Loading" />
    </Column>
  );
  return (
    <Screen header={<View />}>
      <QueryView query={useProfileQuery()} skeleton={loadingView}>
        {() => loadingView}
      </QueryView>
    </Screen>
  );
}
