import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { InsiderItem } from '../../api/schema';
import { CoverArt } from '../../assets/art/cover/CoverArt';
import { radii } from '../../styles';

interface ItemCoverProps {
  item: Pick<InsiderItem, 'sportId' | 'coverScene' | 'cover'>;
  /** Loads the full photo instead of its thumbnail. */
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Centered on the cover. */
  children?: ReactNode;
}

/** The drawing stays under the photo, so it shows while the photo loads and when it cannot. */
export function ItemCover({ item, isLarge, style, children }: ItemCoverProps) {
  const uri = isLarge ? item.cover?.url : item.cover?.thumbnailUrl;
  return (
    <View aria-hidden style={[styles.cover, style]}>
      <CoverArt sportId={item.sportId} scene={item.coverScene} />
      {uri ? (
        <Image key={uri} accessibilityIgnoresInvertColors source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: '100%',
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
});
