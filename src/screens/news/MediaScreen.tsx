import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FanPhotoGallery } from '../../components/media/FanPhotoGallery';
import { MediaList } from '../../components/news/MediaList';
import { MiniPlayer } from '../../components/podcast/MiniPlayer';
import { Column, Screen, SegmentedControl } from '../../components/ui';
import { radii, spacing } from '../../styles';

const sections = [
  { value: 'article', label: 'Articles' },
  { value: 'podcast', label: 'Podcasts' },
  { value: 'video', label: 'Video' },
  { value: 'photo', label: 'Photos' },
] as const;

export function MediaScreen() {
  const [section, setSection] = useState<(typeof sections)[number]['value']>('article');
  return (
    <Screen title="Media" scrolls={false}>
      <SegmentedControl options={sections} value={section} onChange={setSection} />
      <Column fill>
        <Column fill>
          {section === 'photo' ? <FanPhotoGallery /> : <MediaList key={section} kind={section} />}
        </Column>
        <MiniPlayer style={styles.player} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: { marginVertical: spacing.sm, borderRadius: radii.card, overflow: 'hidden' },
});
