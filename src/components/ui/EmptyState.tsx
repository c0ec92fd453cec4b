import { StyleSheet } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { applyOpacity, radii, spacing, useTheme, type ColorToken } from '../../styles';
import { Button, type ButtonProps } from './Button';
import { Glow } from './Gradient';
import { Icon, type IconSource } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconSource;
  color?: ColorToken;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, color = 'accent', title, message, action }: EmptyStateProps) {
  const hue = useTheme().fills[color];
  const isCompact = useIsCompactHeight();
  return (
    <Column
      align="center"
      justify="center"
      gap="sm"
      style={[styles.container, isCompact && styles.compactContainer]}
    >
      <Column
        align="center"
        justify="center"
        style={[styles.art, isCompact && styles.compactArt, { backgroundColor: applyOpacity(hue, 0.1) }]}
      >
        <Glow color={hue} opacity={0.22} />
        <Icon source={icon} size={isCompact ? 44 : 60} color={color} weight="duotone" />
      </Column>
      <Text variant="subtitle" align="center" role="heading">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.xxl },
  compactContainer: { paddingVertical: spacing.sm },
  art: { width: 128, height: 128, borderRadius: radii.round, marginBottom: spacing.md },
  compactArt: { width: 96, height: 96, marginBottom: spacing.xs },
  action: { marginTop: spacing.md, minWidth: 160 },
});
