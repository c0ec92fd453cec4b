import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { useState } from 'react';
import { itemKinds } from '../../components/news/itemKinds';
import { PostFeed } from '../../components/news/PostFeed';
import { buildSportFilterOptions } from '../../components/sports/sportOptions';
import { ChipPicker, EmptyState, HeaderIcons, IconButton, Screen } from '../../components/ui';
import { useInsiderTags } from '../../hooks/news/useInsiderItems';
import type { PostFilter } from '../../hooks/news/usePostFeed';
import { useProfile } from '../../hooks/profile/useProfile';
import { useSports } from '../../hooks/sports/useSports';
import type { ScreenProps } from '../../navigation/types';

export function InsiderFeedScreen({ navigation }: ScreenProps<'InsiderFeed'>) {
  const { role } = useProfile();
  const { data: sports = [] } = useSports();
  const { data: tags = [] } = useInsiderTags();
  const [filter, setFilter] = useState<PostFilter>({});

  const empty =
    (filter.sportId ?? filter.tag) ? (
      <EmptyState
        icon={itemKinds.post.icon}
        title="Nothing on that yet"
        message="No insider post matches those filters."
        action={{ label: 'Show all posts', onPress: () => setFilter({}) }}
      />
    ) : (
      <EmptyState
        icon={itemKinds.post.icon}
        title="No insider posts yet"
        message="Recruiting news breaks here first."
        action={{ label: 'Browse media', onPress: () => navigation.navigate('Media') }}
      />
    );

  return (
    <Screen
      title="Insider"
      scrolls={false}
      headerRight={
        role === 'insider' && (
          <HeaderIcons>
            <IconButton
              icon={NotePencilIcon}
              label="New post"
              onPress={() => navigation.navigate('InsiderComposer')}
            />
          </HeaderIcons>
        )
      }
    >
      <ChipPicker<string | undefined>
        options={buildSportFilterOptions(sports)}
        value={filter.sportId}
        onChange={sportId => setFilter({ ...filter, sportId })}
      />
      {tags.length > 0 && (
        <ChipPicker<string | undefined>
          options={[
            { value: undefined, label: 'All topics' },
            ...tags.map(tag => ({ value: tag, label: tag })),
          ]}
          value={filter.tag}
          onChange={tag => setFilter({ ...filter, tag })}
        />
      )}
      <PostFeed key={`${filter.sportId}/${filter.tag}`} filter={filter} empty={empty} />
    </Screen>
  );
}
