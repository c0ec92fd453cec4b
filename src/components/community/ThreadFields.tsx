import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { inputRules } from '../../api/inputRules';
import type { ThreadText } from '../../hooks/community/useThreadComposer';
import { FormTextField } from '../ui';

/** The title and body of the form in the surrounding `FormProvider`. */
export function ThreadFields({ isEditable }: { isEditable: boolean }) {
  const { control, setFocus } = useFormContext<ThreadText>();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What's it about?"
        rule={inputRules.ThreadInput.title}
        showsCounter
        editable={isEditable}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        label="Post"
        placeholder="Say more, if you like"
        rule={inputRules.ThreadInput.body}
        showsCounter
        editable={isEditable}
        multiline
        style={styles.body}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 160 },
});
