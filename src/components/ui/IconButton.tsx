import type { IconWeight } from 'phosphor-react-native';
import { StyleSheet } from 'react-native';
import { radii, sizes, useTheme, type ColorToken } from '../../styles';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  /** What VoiceOver reads. */
  label: string;
  onPress(): void;
  color?: ColorToken;
  fill?: ColorToken;
  weight?: IconWeight;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  fill,
  weight = 'bold',
  disabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon source={icon} color={disabled ? 'muted' : color} weight={weight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
