import type { StyleProp, ViewStyle } from 'react-native';
import type { RewardArtId } from '../../api/schema';
import { mixColors, radii, useTheme } from '../../styles';
import { Column, Glow, Icon } from '../ui';
import { rewardArtSet } from './rewardArtSet';

const THUMBNAIL_SIZE = 48;

interface RewardArtProps {
  artId: RewardArtId;
  height: number;
  style?: StyleProp<ViewStyle>;
}

export function RewardArt({ artId, height, style }: RewardArtProps) {
  const { colors, fills, isDark } = useTheme();
  // A newer server can name art that this release does not bundle.
  const { icon, color } = rewardArtSet[artId] ?? rewardArtSet.gift;
  const backgroundColor = mixColors(colors.surface, fills[color], 0.09);
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[{ height, backgroundColor, overflow: 'hidden' }, style]}
    >
      <Column style={{ position: 'absolute', width: '100%', minWidth: height * 1.7, height: height * 1.7 }}>
        <Glow color={fills[color]} opacity={isDark ? 0.42 : 0.2} />
      </Column>
      <Icon source={icon} size={height * 0.6} color={isDark ? 'text' : color} weight="duotone" />
    </Column>
  );
}

export function RewardThumbnail({ artId }: Pick<RewardArtProps, 'artId'>) {
  return (
    <RewardArt
      artId={artId}
      height={THUMBNAIL_SIZE}
      style={{ width: THUMBNAIL_SIZE, borderRadius: radii.tile }}
    />
  );
}
