import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles';
import { Icon, Row, Text, Touchable } from '../ui';

export interface AppearancePickerProps<Value> {
  value: Value;
  isPremium: boolean;
  onChange(value: Value): void;
}

interface AppearanceOptionProps {
  name: string;
  category: 'icon' | 'theme' | 'frame';
  isSelected: boolean;
  isLocked: boolean;
  onSelect(): void;
  /** The preview. An icon's preview draws its own lock. */
  children: ReactNode;
}

export function LockMark() {
  return <Icon source={LockKeyIcon} size={13} color="coin" weight="fill" highContrast />;
}

/** A choice on the Appearance screen. A locked one opens the paywall. */
export function AppearanceOption({
  name,
  category,
  isSelected,
  isLocked,
  onSelect,
  children,
}: AppearanceOptionProps) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      role={isLocked ? 'button' : 'radio'}
      aria-label={`${name} ${category}${isLocked ? ', locked' : ''}`}
      aria-checked={isLocked ? undefined : isSelected}
      onPress={() => (isLocked ? navigation.navigate('Paywall', { nextPath: '/appearance' }) : onSelect())}
      style={styles.option}
    >
      {children}
      <Row gap="xxs" style={styles.label}>
        {isLocked && category !== 'icon' && <LockMark />}
        <Text
          variant="caption"
          color={isSelected ? 'text' : 'muted'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.name}
        >
          {name}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: spacing.xs },
  label: { maxWidth: '100%' },
  name: { flexShrink: 1 },
});
