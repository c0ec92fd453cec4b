import { FormProvider, useForm } from 'react-hook-form';
import { ListingForm } from '../../components/tickets/ListingForm';
import { useUpdateListing, type ListingValues } from '../../hooks/tickets/useListings';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';

export function EditListingScreen({ route }: ScreenProps<'EditListing'>) {
  const { id, game, listing, body } = route.params.thread;
  const form = useForm<ListingValues>({
    defaultValues: {
      gameId: game?.id,
      section: listing?.section,
      quantity: listing?.quantity,
      faceValueNote: listing?.faceValueNote,
      details: body,
    },
  });
  const update = useUpdateListing(id);
  const leaveAfterSave = useDiscardGuard(form.formState.isDirty);
  return (
    <FormProvider {...form}>
      <ListingForm
        title="Edit listing"
        notice="An edited listing leaves the exchange until a moderator approves it again."
        isSubmitting={update.isPending}
        onSubmit={form.handleSubmit(values => update.mutate(values, { onSuccess: leaveAfterSave }))}
      />
    </FormProvider>
  );
}
