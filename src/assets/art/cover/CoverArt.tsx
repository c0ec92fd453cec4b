import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { CoverScene } from '../../../api/schema';
import { BallScene } from './BallScene';
import { COVER_HEIGHT, COVER_WIDTH, getCoverPalette, type CoverPalette } from './coverPalette';
import { JerseyScene } from './JerseyScene';
import { PlaybookScene } from './PlaybookScene';
import { VenueScene } from './VenueScene';

function Scene({ scene, palette }: { scene: CoverScene; palette: CoverPalette }) {
  const { discipline } = palette;
  if (scene === 'jersey') return <JerseyScene palette={palette} />;
  if (scene === 'ball' && discipline) return <BallScene discipline={discipline} />;
  if (scene === 'playbook' && discipline) return <PlaybookScene discipline={discipline} />;
  return <VenueScene palette={palette} />;
}

/** A drawing of the sport that fills its parent. */
export const CoverArt = memo(function CoverArt({ sportId, scene }: { sportId: string; scene: CoverScene }) {
  const id = useId();
  const palette = getCoverPalette(sportId);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${COVER_WIDTH} ${COVER_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={id} x1="0.3" y1="0" x2="0.5" y2="0.8">
            <Stop offset="0" stopColor={scene === 'venue' ? palette.dark : palette.light} />
            <Stop offset="1" stopColor={scene === 'venue' ? palette.light : palette.dark} />
          </LinearGradient>
        </Defs>
        <Rect width={COVER_WIDTH} height={COVER_HEIGHT} fill={`url(#${id})`} />
        <Rect width={COVER_WIDTH} height={COVER_HEIGHT} fill={palette.light} opacity={0.2} />
        <G fill="none">
          <Scene scene={scene} palette={palette} />
        </G>
      </Svg>
    </View>
  );
});
