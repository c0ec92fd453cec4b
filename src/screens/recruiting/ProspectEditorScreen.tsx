import { ProspectForm } from '../../components/recruiting/ProspectForm';
import { buildBlankValues, buildEditValues } from '../../components/recruiting/prospectFormValues';
import { FormSkeleton, QueryView, Screen } from '../../components/ui';
import { useProspect } from '../../hooks/recruiting/useProspects';
import { useClock } from '../../hooks/useClock';
import { useRevalidatedQuery } from '../../hooks/useRevalidatedQuery';
import type { ScreenProps } from '../../navigation/types';
import { FOOTBALL_ID } from '../../utils/gameFormat';
import { HOUR_MS } from '../../utils/time';

const EDIT_TITLE = 'Edit prospect';

function NewProspectForm({ sportId = FOOTBALL_ID }: { sportId?: string }) {
  const nextYear = useClock(nowMs => new Date(nowMs).getFullYear() + 1, HOUR_MS);
  return <ProspectForm title="New prospect" defaultValues={buildBlankValues(sportId, nextYear)} />;
}

function StoredProspectForm({ prospectId }: { prospectId: string }) {
  const prospectQuery = useRevalidatedQuery(useProspect(prospectId));
  if (prospectQuery.data) {
    return (
      <ProspectForm
        title={EDIT_TITLE}
        prospectId={prospectId}
        defaultValues={buildEditValues(prospectQuery.data)}
      />
    );
  }
  return (
    <Screen title={EDIT_TITLE}>
      <QueryView
        query={prospectQuery}
        skeleton={<FormSkeleton fields={['line', 'line', 'chips', 'chips', 'line', 'paragraph']} />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}

export function ProspectEditorScreen({ route }: ScreenProps<'ProspectEditor'>) {
  const { prospectId, sportId } = route.params ?? {};
  return prospectId ? (
    <StoredProspectForm key={prospectId} prospectId={prospectId} />
  ) : (
    <NewProspectForm sportId={sportId} />
  );
}
