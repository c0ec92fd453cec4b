import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { mixColors, radii, spacing, useTheme, type ColorToken } from '../../styles';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconSource } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  children: ReactNode;
  color?: ColorToken;
  icon?: IconSource;
  action?: ButtonProps;
}

/** A tinted line of text that stays on screen, with an optional action. */
export function Notice({ children, color = 'warning', icon = InfoIcon, action }: NoticeProps) {
  const { colors, fills } = useTheme();
  return (
    <Row
      gap="md"
      role="alert"
      style={[styles.notice, { backgroundColor: mixColors(colors.surface, fills[color], 0.12) }]}
    >
      <Icon source={icon} size={20} color={color} weight="fill" />
      <Text variant="caption" style={styles.message}>
        {children}
      </Text>
      {action && <Button size="small" {...action} />}
    </Row>
  );
}

/** A notice about a failed action. VoiceOver speaks it when it appears. */
export function ErrorNotice({ message, action }: { message: string; action?: ButtonProps }) {
  useAnnouncement(message);
  return (
    <Notice color="danger" icon={WarningCircleIcon} action={action}>
      {message}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
  message: { flex: 1 },
});
