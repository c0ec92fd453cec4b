import { useLinkTo } from '@react-navigation/native';
import type { CatchUpBullet } from '../../api/schema';
import { CatchUpRecap } from '../../components/assistant/CatchUpRecap';
import { CatchUpSkeleton } from '../../components/assistant/CatchUpSkeleton';
import { Button, QueryView, Sheet } from '../../components/ui';
import { useCatchUp } from '../../hooks/assistant/useCatchUp';
import type { ScreenProps } from '../../navigation/types';

export function CatchUpScreen({ navigation }: ScreenProps<'CatchUp'>) {
  const query = useCatchUp();
  const linkTo = useLinkTo();

  function closeSheet(): void {
    navigation.goBack();
  }

  function openSource({ path, locked }: CatchUpBullet): void {
    // iOS would present a screen that is pushed over the sheet as a second modal. Unlike `goBack`, `pop` is immediate.
    navigation.pop();
    if (locked) navigation.navigate('Paywall', { nextPath: `/${path}` });
    else linkTo(`/${path}`);
  }

  return (
    <Sheet
      title="While you were out"
      onClose={closeSheet}
      footer={<Button label="Done" onPress={closeSheet} />}
    >
      <QueryView query={query} skeleton={<CatchUpSkeleton />}>
        {recap => <CatchUpRecap recap={recap} onOpen={openSource} />}
      </QueryView>
    </Sheet>
  );
}
