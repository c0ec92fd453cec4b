import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { DeskRow } from '../../components/news/DeskRow';
import {
  Button,
  Column,
  EmptyState,
  IconTile,
  ListRow,
  ListSkeleton,
  PagedList,
  RowGroup,
  Screen,
  SectionHeader,
} from '../../components/ui';
import { useDeskItems } from '../../hooks/news/useInsiderItems';
import { useProfile } from '../../hooks/profile/useProfile';
import type { ScreenProps } from '../../navigation/types';

export function InsiderDeskScreen({ navigation }: ScreenProps<'InsiderDesk'>) {
  const isInsider = useProfile().role === 'insider';
  const query = useDeskItems();
  return (
    <Screen
      title="Insider desk"
      scrolls={false}
      footer={
        isInsider && (
          <Button
            label="New post"
            icon={NotePencilIcon}
            onPress={() => navigation.navigate('InsiderComposer')}
          />
        )
      }
    >
      <PagedList
        query={query}
        getKey={item => item.id}
        renderItem={item => <DeskRow item={item} />}
        header={
          <Column gap="md">
            {isInsider && (
              <RowGroup>
                <ListRow
                  title="Live shows"
                  subtitle="Schedule, go live and add replays"
                  leading={<IconTile icon={BroadcastIcon} color="success" />}
                  onPress={() => navigation.navigate('ManageShows')}
                />
              </RowGroup>
            )}
            <SectionHeader title={isInsider ? 'Your coverage' : 'All coverage'} />
          </Column>
        }
        skeleton={<ListSkeleton leading="tile" />}
        empty={
          <EmptyState
            icon={NotePencilIcon}
            title="Nothing published yet"
            message="Posts, articles, podcasts and videos are managed here."
          />
        }
      />
    </Screen>
  );
}
