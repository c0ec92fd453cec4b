import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { StyleSheet } from 'react-native';
import { fixedColors, mixColors, spacing, useTheme } from '../../styles';
import { Card, Gradient, Icon, ListRow, Text } from '../ui';

interface PremiumBannerProps {
  title: string;
  subtitle: string;
  onPress?(): void;
}

export function PremiumBanner({ title, subtitle, onPress }: PremiumBannerProps) {
  const { colors } = useTheme();
  return (
    <Card style={styles.banner}>
      <Gradient
        direction="right"
        colors={[0.28, 0.1].map(opacity => mixColors(colors.background, fixedColors.gold, opacity))}
      />
      <ListRow
        leading={<Icon source={CrownIcon} size={30} color="coin" weight="fill" />}
        title={title}
        subtitle={
          <Text variant="caption" style={{ color: mixColors(colors.text, colors.coin, 0.3) }}>
            {subtitle}
          </Text>
        }
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.xs },
});
