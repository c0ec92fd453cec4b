import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { Button, Notice } from '../ui';

/** Asks for consent before any question is sent, as App Review guideline 5.1.2(i) requires. */
export function FirstUseNote({ onAgree }: { onAgree(): void }) {
  return (
    <>
      <Notice color="violet" icon={SparkleIcon}>
        Your questions are sent to a third-party AI model, without your handle or email. It can make mistakes,
        so check the sources.
      </Notice>
      <Button label="Agree and continue" onPress={onAgree} />
    </>
  );
}
