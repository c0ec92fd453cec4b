import { useState } from 'react';
import type { InsiderItem } from '../../api/schema';
import { ItemFields } from '../../components/news/ItemFields';
import { Button, OfflineNotice, QueryView, Screen, SkeletonBlocks } from '../../components/ui';
import { useInsiderItem } from '../../hooks/news/useInsiderItems';
import { useItemForm } from '../../hooks/news/useItemForm';
import { useUpdateItem } from '../../hooks/news/useItemMutations';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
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

export function InsiderEditorScreen({ route }: ScreenProps<'InsiderEditor'>) {
  const query = useInsiderItem(route.params.itemId);
  // The form reads the item once, so it must not start from a cached copy that is about to be replaced.
  const [item, setItem] = useState<InsiderItem>();
  if (item) return <ItemEditor item={item} />;
  if (query.data && !query.isFetching) setItem(query.data);

  const skeleton = <SkeletonBlocks heights={[44, 72, 160, 56, 72]} />;
  return (
    <Screen kind="cover" title="Edit">
      <QueryView query={query} skeleton={skeleton}>
        {() => skeleton}
      </QueryView>
    </Screen>
  );
}
