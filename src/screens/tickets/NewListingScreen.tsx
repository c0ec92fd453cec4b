import { FormProvider } from 'react-hook-form';
import { ListingForm } from '../../components/tickets/ListingForm';
import { useListingDraft } from '../../hooks/tickets/useListings';
import type { ScreenProps } from '../../navigation/types';

export function NewListingScreen({ navigation }: ScreenProps<'NewListing'>) {
  const { form, creation } = useListingDraft();
  const submitListing = form.handleSubmit(values =>
    creation.mutate(values, { onSuccess: ({ id }) => navigation.replace('Thread', { threadId: id }) }),
  );
  return (
    <FormProvider {...form}>
      <ListingForm
        title="List tickets"
        notice="A moderator checks every listing first. It comes down when the game starts."
        isSubmitting={creation.isPending}
        onSubmit={submitListing}
      />
    </FormProvider>
  );
}
