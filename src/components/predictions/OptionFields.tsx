import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { inputRules } from '../../api/inputRules';
import type { PredictionInput, PredictionLabelInput } from '../../api/schema';
import { spacing } from '../../styles';
import { Button, FormTextField, IconButton } from '../ui';

const { minItems, maxItems } = inputRules.PredictionInput.options;

/** Returns the index of the first option that repeats an earlier one, or -1. */
function findDuplicateIndex(options: PredictionLabelInput[]): number {
  const labels = options.map(({ label }) => label.trim().toLowerCase());
  return labels.findIndex((label, index) => label !== '' && labels.indexOf(label) < index);
}

export function OptionFields({
  control,
  isSubmitted,
}: {
  control: Control<PredictionInput>;
  isSubmitted: boolean;
}) {
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'options',
    rules: { validate: options => findDuplicateIndex(options) < 0 },
  });
  const duplicateIndex = findDuplicateIndex(useWatch({ control, name: 'options' }));

  return (
    <>
      {fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`options.${index}.label`}
          label={`Option ${index + 1}`}
          placeholder="A possible outcome"
          rule={inputRules.PredictionLabelInput.label}
          error={isSubmitted && index === duplicateIndex ? 'That option is already listed.' : undefined}
          trailing={
            fields.length > minItems && (
              <View style={styles.removeButton}>
                <IconButton
                  icon={MinusCircleIcon}
                  label={`Remove option ${index + 1}`}
                  color="muted"
                  onPress={() => remove(index)}
                />
              </View>
            )
          }
        />
      ))}
      {fields.length < maxItems && (
        <Button
          label="Add an option"
          icon={PlusIcon}
          variant="secondary"
          onPress={() => append({ label: '' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.md },
});
