import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { Byline } from '../../components/news/Byline';
import { ItemBody } from '../../components/news/ItemBody';
import { ItemHero } from '../../components/news/ItemHero';
import { itemKinds } from '../../components/news/itemKinds';
import { ItemOverline } from '../../components/news/ItemOverline';
import { LockedPanel } from '../../components/news/LockedPanel';
import { ReaderSkeleton } from '../../components/news/NewsSkeletons';
import { EpisodeControls } from '../../components/podcast/EpisodeControls';
import {
  Button,
  Column,
  Divider,
  HeaderIcons,
  IconButton,
  Notice,
  QueryView,
  Screen,
  Text,
} from '../../components/ui';
import { useInsiderItem } from '../../hooks/news/useInsiderItems';
import { useItemMenu } from '../../hooks/news/useItemMenu';
import { getItemPath, useOpenItem } from '../../hooks/news/useOpenItem';
import { useShareText } from '../../hooks/useShareText';
import type { ScreenProps } from '../../navigation/types';
import { isWithdrawn } from '../../utils/errors';

export function InsiderItemScreen({ route }: ScreenProps<'InsiderItem'>) {
  const shareText = useShareText();
  const query = useInsiderItem(route.params.itemId);
  const shownItem = isWithdrawn(query.error) ? undefined : query.data;
  const openItem = useOpenItem();
  const showMenu = useItemMenu(shownItem);

  return (
    <Screen
      title={shownItem && itemKinds[shownItem.kind].label}
      tint={shownItem?.kind === 'podcast' ? 'accent' : undefined}
      headerRight={
        shownItem && (
          <HeaderIcons>
            {shownItem.published && (
              <IconButton
                icon={ExportIcon}
                label="Share"
                onPress={() => shareText(`${shownItem.title}\nredcrest://${getItemPath(shownItem)}`)}
              />
            )}
            {showMenu && <IconButton icon={DotsThreeIcon} label="Manage" onPress={showMenu} />}
          </HeaderIcons>
        )
      }
      footer={shownItem?.locked && <Button label="Unlock with Premium" onPress={() => openItem(shownItem)} />}
    >
      <QueryView query={query} skeleton={<ReaderSkeleton />}>
        {item => (
          <Column gap="lg">
            {!item.published && <Notice icon={EyeSlashIcon}>Unpublished. Fans can't see this.</Notice>}
            <ItemHero item={item} />
            <Column gap="xs">
              <ItemOverline item={item} detail={item.tag} color="accentText" />
              <Text variant="title" role="heading">
                {item.title}
              </Text>
            </Column>
            <Byline item={item} />
            {item.kind === 'podcast' && !item.locked && <EpisodeControls episode={item} />}
            <Divider />
            {item.body === undefined ? <LockedPanel item={item} /> : <ItemBody body={item.body} />}
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}
