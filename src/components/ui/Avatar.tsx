import { StyleSheet, View } from 'react-native';
import type { FrameId } from '../../api/schema';
import { fixedColors, radii } from '../../styles';
import { Text } from './Text';

interface AvatarProps {
  /** A handle or a person's name, which decides the initials and the color. Absent for a deleted user. */
  name: string | undefined;
  size?: number;
  frameId?: FrameId;
  /** The ring's color when there is no frame. */
  ringColor?: string;
}

function pickBackgroundColor(name: string): string | undefined {
  const hash = Array.from(name).reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973, 0);
  return fixedColors.avatars[hash % fixedColors.avatars.length];
}

function getInitials(name: string): string {
  const words = name.split(' ');
  const characters =
    words.length > 1 ? words.map(word => word.charAt(0)).join('') : name.replace(/_/g, '') || name;
  return characters.slice(0, 2);
}

export function Avatar({ name = '?', size = 36, frameId, ringColor }: AvatarProps) {
  const borderColor = frameId ? fixedColors.frames[frameId] : ringColor;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: pickBackgroundColor(name) }]}
    >
      <Text
        variant="section"
        color="onDark"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.52 }}
      >
        {getInitials(name)}
      </Text>
      {borderColor ? <View style={[styles.ring, { borderColor }]} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: -4, borderRadius: radii.round, borderWidth: 2 },
});
