import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { FlairId } from '../../api/schema';
import { StepHeading } from '../../components/auth/StepHeading';
import { FavoriteSportsPicker, FlairPicker, HandleField } from '../../components/profile/ProfileFields';
import {
  Button,
  Column,
  IconButton,
  OfflineNotice,
  ProgressBar,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import { useSignOut } from '../../hooks/auth/useSession';
import { useHandleCheck } from '../../hooks/profile/useHandleCheck';
import { useUpdateProfile } from '../../hooks/profile/useProfile';
import { spacing } from '../../styles';
import { hasErrorCode } from '../../utils/errors';

const STEP_COUNT = 3;

export function OnboardingScreen() {
  const [stepNumber, setStepNumber] = useState(1);
  const [handle, setHandle] = useState('');
  const [favoriteSportIds, setFavoriteSportIds] = useState<string[]>([]);
  const [flairId, setFlairId] = useState<FlairId | null>(null);
  const handleCheck = useHandleCheck(handle);
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();
  const isFirstStep = stepNumber === 1;
  const isLastStep = stepNumber === STEP_COUNT;

  function saveProfile() {
    updateProfile.mutate(
      { handle, favoriteSportIds, flairId },
      { onError: error => hasErrorCode(error, 'handle_taken') && setStepNumber(1) },
    );
  }

  return (
    <Screen
      header={
        <Row gap="sm" style={styles.header}>
          <IconButton
            icon={CaretLeftIcon}
            label={isFirstStep ? 'Back to sign-in' : 'Back'}
            onPress={isFirstStep ? signOut.mutate : () => setStepNumber(stepNumber - 1)}
          />
          <Column fill>
            <ProgressBar fraction={stepNumber / STEP_COUNT} label={`Step ${stepNumber} of ${STEP_COUNT}`} />
          </Column>
          <Text variant="captionStrong" color="muted" tabular aria-hidden>
            {stepNumber} / {STEP_COUNT}
          </Text>
        </Row>
      }
      footer={
        <>
          <OfflineNotice action="finish setting up" />
          <Button
            label={isLastStep ? "Let's go" : 'Continue'}
            requiresNetwork
            disabled={isFirstStep && !handleCheck.isAvailable}
            busy={updateProfile.isPending}
            onPress={isLastStep ? saveProfile : () => setStepNumber(stepNumber + 1)}
          />
        </>
      }
    >
      {isFirstStep && (
        <>
          <StepHeading
            title="Pick your handle"
            message="It's how other fans know you on the boards and the leaderboard."
          />
          <HandleField value={handle} onChange={setHandle} check={handleCheck} autoFocus />
        </>
      )}
      {stepNumber === 2 && (
        <>
          <StepHeading title="Pick your sports" message="We'll put these first on Home and Game Day." />
          <FavoriteSportsPicker value={favoriteSportIds} onChange={setFavoriteSportIds} />
        </>
      )}
      {isLastStep && (
        <>
          <StepHeading
            title="Choose your flair"
            message="It shows beside your handle when you post. You can change it any time."
          />
          <FlairPicker value={flairId} onChange={setFlairId} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48, paddingLeft: spacing.xs, paddingRight: spacing.gutter },
});
