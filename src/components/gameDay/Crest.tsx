import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Team } from '../../api/schema';
import { Logo } from '../../assets/art/Logo';
import { fixedColors, getContrastRatio, mixColors, useTheme } from '../../styles';
import { Text } from '../ui';

const SHIELD_PATH = 'M50 3 91 15v33c0 24-16 40-41 49C25 88 9 72 9 48V15z';
const MIN_MONOGRAM_CONTRAST = 3;

interface CrestProps {
  team: Pick<Team, 'abbreviation' | 'color' | 'crestUrl' | 'isUniversity'>;
  size?: number;
}

/** The team's image, or a shield with the university's logo or the team's monogram. VoiceOver skips it. */
export function Crest({ team, size = 28 }: CrestProps) {
  const [failedUrl, setFailedUrl] = useState<string>();
  const dimensions = { width: size, height: size };
  return (
    <View aria-hidden style={dimensions}>
      {team.crestUrl && team.crestUrl !== failedUrl ? (
        <Image
          source={{ uri: team.crestUrl }}
          resizeMode="contain"
          style={dimensions}
          onError={() => setFailedUrl(team.crestUrl)}
        />
      ) : (
        <Shield team={team} size={size} />
      )}
    </View>
  );
}

function Shield({ team, size }: Required<CrestProps>) {
  const { colors } = useTheme();
  const fill = team.isUniversity ? colors.onDark : team.color;
  const color =
    getContrastRatio(fill, colors.onDark) >= MIN_MONOGRAM_CONTRAST ? colors.onDark : fixedColors.black;
  const fontSize = size * Math.min(0.4, 1.1 / team.abbreviation.length);
  return (
    <>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={SHIELD_PATH}
          fill={fill}
          stroke={mixColors(fill, color, 0.22)}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.emblem}>
        {team.isUniversity ? (
          <Logo size={size * 0.56} />
        ) : (
          <Text
            variant="display"
            allowFontScaling={false}
            style={{ color, fontSize, lineHeight: fontSize * 1.25 }}
          >
            {team.abbreviation}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  emblem: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: '6%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
