import type { InsiderItem } from '../../api/schema';
import { ItemFields } from '../../components/news/ItemFields';
import { Button, FormSkeleton, OfflineNotice, QueryView, Screen } from '../../components/ui';
import { useInsiderItem } from '../../hooks/news/useInsiderItems';
import { useItemForm } from '../../hooks/news/useItemForm';
import { useUpdateItem } from '../../hooks/news/useItemMutations';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRevalidatedQuery } from '../../hooks/useRevalidatedQuery';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../services/toast';

function ItemEditor({ item }: { item: InsiderItem }) {
  const itemForm = useItemForm(item);
  const leaveAfterSave = useDiscardGuard(itemForm.form.formState.isDirty);
  const updateItem = useUpdateItem(item.id, itemForm.uploads);

  const submitItem = itemForm.form.handleSubmit(values =>
    updateItem.mutate(values, {
      onSuccess() {
        showToast('Changes saved');
        leaveAfterSave();
      },
    }),
  );

  return (
    <Screen
      kind="cover"
      title="Edit"
      footer={
        <>
          <OfflineNotice action="save" />
          <Button label="Save changes" requiresNetwork busy={updateItem.isPending} onPress={submitItem} />
        </>
      }
    >
      <ItemFields itemForm={itemForm} />
    </Screen>
  );
}

function StoredItemEditor({ itemId }: { itemId: string }) {
  const query = useRevalidatedQuery(useInsiderItem(itemId));
  if (query.data) return <ItemEditor item={query.data} />;

  return (
    <Screen kind="cover" title="Edit">
      <QueryView
        query={query}
        skeleton={<FormSkeleton fields={['chips', 'line', 'paragraph', 'chips', 'line']} />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}

export function InsiderEditorScreen({ route }: ScreenProps<'InsiderEditor'>) {
  const { itemId } = route.params;
  return <StoredItemEditor key={itemId} itemId={itemId} />;
}
