import type { ReactNode } from 'react';
import { applyOpacity, createThemedStyles, radii, spacing } from '../../styles';
import { Touchable } from '../ui';

interface PickerTileProps {
  /** What VoiceOver reads. */
  label: string;
  onPress(): void;
  children: ReactNode;
}

/** The dashed outline of an attachment that can be added. */
export function PickerTile({ label, onPress, children }: PickerTileProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={useStyles().tile}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.muted, 0.5),
    backgroundColor: colors.surface,
  },
}));
