import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { ItemFields } from '../../components/news/ItemFields';
import { Button, HeaderIcons, IconButton, OfflineNotice, Screen } from '../../components/ui';
import { useItemForm } from '../../hooks/news/useItemForm';
import { usePublishItem } from '../../hooks/news/useItemMutations';
import { useConfirmDraftDiscard } from '../../hooks/useDiscardGuard';
import { useFormDraft } from '../../hooks/useFormDraft';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../services/toast';

export function InsiderComposerScreen({ navigation }: ScreenProps<'InsiderComposer'>) {
  const confirmDiscard = useConfirmDraftDiscard();
  const itemForm = useItemForm();
  const deleteDraft = useFormDraft('insider-item', itemForm.form);
  const publishItem = usePublishItem(itemForm.uploads, deleteDraft);

  const submitItem = itemForm.form.handleSubmit(values =>
    publishItem.mutate(values, {
      onSuccess(item) {
        showToast('Published');
        navigation.replace('InsiderItem', { itemId: item.id });
      },
    }),
  );

  async function discardDraft() {
    if (!(await confirmDiscard())) return;
    await deleteDraft();
    navigation.goBack();
  }

  return (
    <Screen
      kind="cover"
      title="New post"
      headerRight={
        <HeaderIcons>
          <IconButton icon={TrashIcon} label="Discard draft" weight="regular" onPress={discardDraft} />
        </HeaderIcons>
      }
      footer={
        <>
          <OfflineNotice action="publish" />
          <Button label="Publish" requiresNetwork busy={publishItem.isPending} onPress={submitItem} />
        </>
      }
    >
      <ItemFields itemForm={itemForm} />
    </Screen>
  );
}
