import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface StepperProps {
  /** Names the quantity for VoiceOver. */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange(value: number): void;
}

export function Stepper({ label, value, minimum, maximum, onChange }: StepperProps) {
  return (
    <Row>
      <IconButton
        icon={MinusIcon}
        label={`Decrease ${label}`}
        fill="raised"
        disabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="score" align="center" tabular style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={PlusIcon}
        label={`Increase ${label}`}
        fill="raised"
        disabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 48 },
});
