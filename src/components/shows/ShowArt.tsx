import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { HeadsetIcon } from 'phosphor-react-native/src/icons/Headset';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { MicrophoneStageIcon } from 'phosphor-react-native/src/icons/MicrophoneStage';
import { StrategyIcon } from 'phosphor-react-native/src/icons/Strategy';
import { StyleSheet } from 'react-native';
import type { Show } from '../../api/schema';
import { CoverArt } from '../../assets/art/cover/CoverArt';
import { fixedColors, mixColors, spacing } from '../../styles';
import { Column, Gradient, Icon } from '../ui';

const ICONS = [MicrophoneStageIcon, StrategyIcon, HeadsetIcon, BroadcastIcon, MegaphoneIcon];

/** The floodlit stadium. It fills its parent. */
export function ShowPoster() {
  return <CoverArt sportId="football" scene="venue" />;
}

/** The poster for a live show. Any other show gets a color and an icon from its title, so a series keeps its look. */
export function ShowThumbnail({ show, width }: { show: Show; width: number }) {
  const checksum = Array.from(show.title).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const color = fixedColors.avatars[checksum % fixedColors.avatars.length] ?? fixedColors.black;
  return (
    <Column align="center" justify="center" style={[styles.thumbnail, { width }]}>
      {show.state === 'live' ? (
        <ShowPoster />
      ) : (
        <>
          <Gradient direction="diagonal" colors={[color, mixColors(color, fixedColors.black, 0.7)]} />
          <Icon
            source={ICONS[checksum % ICONS.length] ?? BroadcastIcon}
            size={width * 0.36}
            color="onDark"
            weight="duotone"
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: { aspectRatio: 3 / 2, borderRadius: spacing.sm, overflow: 'hidden' },
});
