import { Switch } from 'react-native';
import { useTheme } from '../../styles';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps) {
  const { colors, fills } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ true: fills.success, false: colors.border }}
          ios_backgroundColor={colors.border}
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
