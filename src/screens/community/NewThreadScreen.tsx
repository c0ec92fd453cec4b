import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { FormProvider } from 'react-hook-form';
import { getBoardAppearance } from '../../components/community/boardAppearance';
import { PostButton } from '../../components/community/PostButton';
import { ThreadFields } from '../../components/community/ThreadFields';
import { AttachmentsField } from '../../components/media/AttachmentsField';
import { HeaderIcons, IconButton, IconTile, ListRow, Notice, RowGroup, Screen } from '../../components/ui';
import { useBoards } from '../../hooks/community/useBoards';
import { useThreadComposer } from '../../hooks/community/useThreadComposer';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform';
import { getErrorMessage } from '../../utils/errors';

export function NewThreadScreen({ navigation, route }: ScreenProps<'NewThread'>) {
  const { boardId } = route.params;
  const { dialogs } = usePlatform();
  const board = useBoards().data?.find(({ id }) => id === boardId);
  const composer = useThreadComposer(boardId, ({ id }) => navigation.replace('Thread', { threadId: id }));

  async function confirmDiscard() {
    const isConfirmed = await dialogs.confirm({
      title: 'Discard this draft?',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (isConfirmed) composer.discardDraft();
  }

  return (
    <Screen
      kind="cover"
      title="New thread"
      headerRight={
        composer.hasDraft && (
          <HeaderIcons>
            <IconButton
              icon={TrashIcon}
              label="Discard draft"
              weight="regular"
              disabled={composer.isPosting}
              onPress={confirmDiscard}
            />
          </HeaderIcons>
        )
      }
      footer={
        <>
          {composer.error && (
            <Notice color="danger" icon={WarningCircleIcon}>
              {getErrorMessage(composer.error)}
            </Notice>
          )}
          <PostButton label="Post thread" busy={composer.isPosting} onPress={composer.postThread} />
        </>
      }
    >
      {board && (
        <RowGroup>
          <ListRow
            title={board.name}
            subtitle={composer.hasDraft ? 'Draft saved on this phone' : board.description}
            leading={<IconTile {...getBoardAppearance(board)} />}
          />
        </RowGroup>
      )}
      <FormProvider {...composer.form}>
        <ThreadFields isEditable={!composer.isPosting} />
      </FormProvider>
      <AttachmentsField uploads={composer.uploads} />
    </Screen>
  );
}
