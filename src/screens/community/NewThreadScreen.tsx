import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { FormProvider } from 'react-hook-form';
import { getBoardAppearance } from '../../components/community/boardAppearance';
import { PostButton } from '../../components/community/PostButton';
import { ThreadFields } from '../../components/community/ThreadFields';
import { AttachmentsField } from '../../components/media/AttachmentsField';
import {
  ErrorNotice,
  HeaderIcons,
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
} from '../../components/ui';
import { useBoards } from '../../hooks/community/useBoards';
import { useThreadComposer } from '../../hooks/community/useThreadComposer';
import { useConfirmDraftDiscard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../utils/errors';

export function NewThreadScreen({ navigation, route }: ScreenProps<'NewThread'>) {
  const { boardId } = route.params;
  const confirmDiscard = useConfirmDraftDiscard();
  const board = useBoards().data?.find(({ id }) => id === boardId);
  const composer = useThreadComposer(boardId, ({ id }) => navigation.replace('Thread', { threadId: id }));

  async function discardDraft() {
    if (await confirmDiscard()) composer.discardDraft();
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
              onPress={discardDraft}
            />
          </HeaderIcons>
        )
      }
      footer={
        <>
          {composer.error && <ErrorNotice message={getErrorMessage(composer.error)} />}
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
