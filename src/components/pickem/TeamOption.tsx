import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { PickOutcome, Team } from '../../api/schema';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  createThemedStyles,
  durations,
  mixColors,
  radii,
  spacing,
  useTheme,
  type ColorToken,
} from '../../styles';
import { Crest } from '../gameDay/Crest';
import { Icon, Text, Touchable, type IconSource } from '../ui';

const outcomeAppearances: Record<PickOutcome, { color: ColorToken; icon: IconSource; label: string }> = {
  pending: { color: 'blue', icon: CheckCircleIcon, label: 'your pick' },
  correct: { color: 'success', icon: CheckCircleIcon, label: 'your pick, right' },
  wrong: { color: 'danger', icon: XCircleIcon, label: 'your pick, wrong' },
  void: { color: 'muted', icon: MinusCircleIcon, label: 'your pick, voided' },
};

interface TeamOptionProps {
  team: Team;
  detail: string;
  /** Undefined unless the fan picked this team. */
  outcome: PickOutcome | undefined;
  /** Without it, or while offline, the option is disabled. */
  onPress?(): void;
}

export function TeamOption({ team, detail, outcome, onPress }: TeamOptionProps) {
  const styles = useStyles();
  const { colors, fills } = useTheme();
  const isOnline = useIsOnline();
  const appearance = outcome && outcomeAppearances[outcome];
  const hue = appearance && fills[appearance.color];

  return (
    <Touchable
      aria-label={[team.name, appearance?.label, detail].filter(Boolean).join(', ')}
      disabled={!onPress || !isOnline}
      onPress={() => onPress?.()}
      style={[
        styles.option,
        hue !== undefined && { borderColor: hue, backgroundColor: mixColors(colors.surface, hue, 0.13) },
      ]}
    >
      <Crest team={team} size={42} />
      <Text
        variant="bodyStrong"
        align="center"
        color={onPress && !isOnline ? 'muted' : 'text'}
        style={styles.name}
      >
        {team.name}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {detail}
      </Text>
      {appearance && (
        <Animated.View entering={ZoomIn.duration(durations.short)} style={styles.mark}>
          <Icon source={appearance.icon} size={18} color={appearance.color} weight="fill" />
        </Animated.View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  name: { marginTop: spacing.xs },
  mark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
