import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { findInputError, type InputRule } from '../../utils/validation';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  rule: InputRule;
  patternMessage?: string;
  /** Accepts empty text, whatever the rule. */
  optional?: boolean;
  showsCounter?: boolean;
}

/** A `TextField` of a react-hook-form form, validated by a rule from `inputRules`. Numbers are held as text. */
export function FormTextField<Values extends FieldValues>(props: FormTextFieldProps<Values>) {
  const { control, name, rule, patternMessage, optional, showsCounter, error, ...fieldProps } = props;
  const validate = (text: string) =>
    optional && text.trim() === '' ? undefined : findInputError(text, rule, patternMessage);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate } });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      characterLimit={showsCounter ? rule.maxLength : undefined}
      keyboardType={rule.maximum === undefined ? undefined : 'number-pad'}
      {...fieldProps}
    />
  );
}
