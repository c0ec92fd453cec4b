import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { useForm } from 'react-hook-form';
import { inputRules } from '../../api/inputRules';
import {
  Button,
  EmptyState,
  FormTextField,
  IconTile,
  ListRow,
  ListSkeleton,
  OfflineNotice,
  PagedList,
  Screen,
} from '../../components/ui';
import {
  useAddBlockedTerm,
  useBlockedTerms,
  useRemoveBlockedTerm,
} from '../../hooks/moderation/useBlockedTerms';
import { getErrorMessage, hasErrorCode } from '../../utils/errors';

function describeTermError(error: Error): string {
  return hasErrorCode(error, 'invalid_request')
    ? 'Use at least one letter or digit.'
    : getErrorMessage(error);
}

function NewTermField() {
  const { control, handleSubmit, reset } = useForm({ defaultValues: { term: '' } });
  const addTerm = useAddBlockedTerm();
  const submitTerm = handleSubmit(({ term }) => addTerm.mutate(term, { onSuccess: () => reset() }));
  return (
    <FormTextField
      control={control}
      name="term"
      label="Word or phrase"
      placeholder="Add a term"
      hint="Blocked in new handles, posts and chat. Matches whole words, uppercase or lowercase."
      rule={inputRules.BlockedTermInput.term}
      error={addTerm.error ? describeTermError(addTerm.error) : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={() => submitTerm()}
      trailing={
        <Button label="Block" size="small" requiresNetwork busy={addTerm.isPending} onPress={submitTerm} />
      }
    />
  );
}

function TermRow({ term }: { term: string }) {
  const removeTerm = useRemoveBlockedTerm();
  return (
    <ListRow
      title={term}
      leading={<IconTile icon={ProhibitIcon} color="orange" size={32} />}
      trailing={
        <Button
          label="Allow"
          aria-label={`Allow ${term}`}
          variant="secondary"
          size="small"
          requiresNetwork
          busy={removeTerm.isPending}
          onPress={() => removeTerm.mutate(term)}
        />
      }
    />
  );
}

export function BlockedTermsScreen() {
  return (
    <Screen title="Blocked terms" scrolls={false}>
      <NewTermField />
      <OfflineNotice action="change the list" />
      <PagedList
        query={useBlockedTerms()}
        getKey={term => term}
        renderItem={term => <TermRow key={term} term={term} />}
        skeleton={<ListSkeleton leading="tile" trailing="button" />}
        empty={
          <EmptyState
            icon={ProhibitIcon}
            color="orange"
            title="No blocked terms"
            message="Add the first one above."
          />
        }
      />
    </Screen>
  );
}
