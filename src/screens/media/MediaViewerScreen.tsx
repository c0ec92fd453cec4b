import { useState } from 'react';
import { MediaViewer } from '../../components/media/MediaViewer';
import type { ScreenProps } from '../../navigation/types';

export function MediaViewerScreen({ route }: ScreenProps<'MediaViewer'>) {
  const { media, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const current = media[index];
  if (!current) throw new Error(`index ${index} is outside media of length ${media.length}`);

  const title = media.length > 1 ? `${index + 1} of ${media.length}` : undefined;
  return <MediaViewer media={media} current={current} onIndexChange={setIndex} title={title} />;
}
