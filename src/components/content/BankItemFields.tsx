import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { inputRules } from '../../api/inputRules';
import type { BankName } from '../../api/schema';
import type { BankItemFormValues } from '../../hooks/content/useBankItemForm';
import { sizes, spacing } from '../../styles';
import { Field, FormTextField, Icon, Touchable } from '../ui';

interface FieldsProps {
  control: Control<BankItemFormValues>;
}

const optionLetters = ['A', 'B', 'C', 'D'] as const;

function QuestionFields({ control }: FieldsProps) {
  const rules = inputRules.BankQuestionInput;
  const {
    field: { value: correctOptionIndex, onChange: markCorrectOption },
    fieldState,
  } = useController({
    control,
    name: 'correctOptionIndex',
    rules: { validate: index => index >= rules.correctOptionIndex.minimum || 'Mark the right answer.' },
  });
  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label="Question"
        placeholder="What do you want to ask?"
        rule={rules.text}
        multiline
        showsCounter
      />
      <Field label="Options" hint="Tap a circle to mark the right answer." error={fieldState.error?.message}>
        {optionLetters.map((letter, index) => {
          const isCorrect = index === correctOptionIndex;
          return (
            <FormTextField
              key={letter}
              control={control}
              name={`option${letter}`}
              label={`Option ${letter}`}
              placeholder={`Option ${letter}`}
              hidesLabel
              rule={rules[`option${letter}`]}
              trailing={
                <Touchable
                  role="radio"
                  aria-checked={isCorrect}
                  aria-label={`${letter} is the right answer`}
                  onPress={() => markCorrectOption(index)}
                  style={styles.answerMark}
                >
                  <Icon
                    source={isCorrect ? CheckCircleIcon : CircleIcon}
                    size={24}
                    color={isCorrect ? 'success' : 'muted'}
                    weight={isCorrect ? 'fill' : 'regular'}
                  />
                </Touchable>
              }
            />
          );
        })}
      </Field>
      <FormTextField
        control={control}
        name="category"
        label="Category"
        placeholder="Football"
        rule={rules.category}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="note"
        label="Explanation"
        placeholder="Shown after the answer"
        hint="Fans see this after they answer."
        rule={rules.explanation}
        multiline
        showsCounter
      />
    </>
  );
}

function WordFields({ control }: FieldsProps) {
  const rules = inputRules.BankWordInput;
  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label="Word"
        placeholder="Five letters"
        rule={rules.text}
        patternMessage="Use exactly five letters, A to Z."
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
      />
      <FormTextField
        control={control}
        name="note"
        label="Definition"
        placeholder="Shown once the game is over"
        hint="Fans see this when their game ends."
        rule={rules.definition}
        multiline
        showsCounter
      />
    </>
  );
}

function PollFields({ control }: FieldsProps) {
  const rules = inputRules.BankPollInput;
  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label="Question"
        placeholder="What do you want to ask?"
        rule={rules.text}
        multiline
        showsCounter
      />
      <Field label="Options" hint="Fill in at least the first two.">
        {optionLetters.map(letter => (
          <FormTextField
            key={letter}
            control={control}
            name={`option${letter}`}
            label={`Option ${letter}`}
            placeholder={`Option ${letter}`}
            hidesLabel
            rule={rules[`option${letter}`]}
          />
        ))}
      </Field>
    </>
  );
}

const fieldsByBank = { questions: QuestionFields, words: WordFields, polls: PollFields };

export function BankItemFields({ bank, control }: FieldsProps & { bank: BankName }) {
  const Fields = fieldsByBank[bank];
  return <Fields control={control} />;
}

const styles = StyleSheet.create({
  answerMark: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
