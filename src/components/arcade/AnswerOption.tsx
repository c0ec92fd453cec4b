import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  applyOpacity,
  createThemedStyles,
  getHighlightColor,
  radii,
  spacing,
  useTheme,
  type ColorToken,
} from '../../styles';
import { Icon, ProgressFill, Text, Touchable } from '../ui';
import { AnswerMark } from './AnswerMark';

/** `pending` is on its way to the server, `chosen` is stored without a verdict, and `passed` was not chosen. */
export type AnswerState = 'open' | 'pending' | 'chosen' | 'correct' | 'wrong' | 'passed';

const spokenStates: Partial<Record<AnswerState, string>> = {
  chosen: 'your choice',
  correct: 'right answer',
  wrong: 'wrong answer',
};

interface AnswerOptionProps {
  label: string;
  state: AnswerState;
  /** The game's hue, for the `pending` and `chosen` states. */
  color: ColorToken;
  /** The share of fans who chose this option. */
  percent?: number;
  /** Without it, or while offline, the option is disabled. */
  onPress?(): void;
}

export function AnswerOption({ label, state, color, percent, onPress }: AnswerOptionProps) {
  const styles = useStyles();
  const theme = useTheme();
  const { colors, fills } = theme;
  const isOnline = useIsOnline();
  const hueTokens: Partial<Record<AnswerState, ColorToken>> = {
    pending: color,
    chosen: color,
    correct: 'success',
    wrong: 'danger',
  };
  const hueToken = hueTokens[state];
  const hue = hueToken && fills[hueToken];
  const percentText = percent === undefined ? undefined : `${percent}%`;
  const isDimmed = (state === 'passed' && !percentText) || (state === 'open' && !isOnline);

  return (
    <Touchable
      aria-label={[label, spokenStates[state], percentText].filter(Boolean).join(', ')}
      disabled={!onPress || !isOnline}
      onPress={() => onPress?.()}
      style={[
        styles.option,
        hueToken && { borderColor: hue, backgroundColor: getHighlightColor(theme, hueToken) },
      ]}
    >
      {percent !== undefined && (
        <ProgressFill
          fraction={percent / 100}
          backgroundColor={hue ? applyOpacity(hue, 0.3) : applyOpacity(colors.text, 0.09)}
        />
      )}
      <Text variant="option" color={isDimmed ? 'muted' : 'text'} style={styles.label}>
        {label}
      </Text>
      {state === 'pending' && <ActivityIndicator color={hue} />}
      {state === 'chosen' && <Icon source={CheckCircleIcon} size={24} color={color} weight="fill" />}
      {(state === 'correct' || state === 'wrong') && <AnswerMark isCorrect={state === 'correct'} />}
      {percentText ? (
        <Text variant="button" tabular>
          {percentText}
        </Text>
      ) : null}
    </Touchable>
  );
}

/** Returns how an option looks once its question has a verdict. */
export function getJudgedState(
  optionIndex: number,
  chosenIndex: number | undefined,
  correctIndex: number,
): AnswerState {
  if (optionIndex === correctIndex) return 'correct';
  return optionIndex === chosenIndex ? 'wrong' : 'passed';
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
}));
