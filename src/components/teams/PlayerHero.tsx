import { StyleSheet, View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';
import type { RosterPlayer } from '../../api/schema';
import { fonts, spacing, useTheme } from '../../styles';
import { joinDetails } from '../../utils/text';
import { Column, Text } from '../ui';

const HERO_HEIGHT = 150;
// Digits are shorter than the font size, so this size fills the hero's height.
const NUMBER_SIZE = HERO_HEIGHT / 0.8;

export function PlayerHero({ player }: { player: RosterPlayer }) {
  const { colors } = useTheme();
  const { number, name, positionName, classYear } = player;
  return (
    <Column gap="xs" justify="flex-end" style={styles.hero}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height={HERO_HEIGHT}>
          <SvgText
            x="100%"
            y={HERO_HEIGHT - spacing.md}
            textAnchor="end"
            fontFamily={fonts.condensedExtraBold}
            fontSize={NUMBER_SIZE}
            fill={colors.text}
            fillOpacity={0.09}
          >
            {number}
          </SvgText>
        </Svg>
      </View>
      <Text variant="overline">{joinDetails(number && `#${number}`, positionName, classYear)}</Text>
      <Text variant="displayLarge" role="heading" aria-label={name} maxFontSizeMultiplier={1.2}>
        {name.replace(' ', '\n')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: HERO_HEIGHT },
});
