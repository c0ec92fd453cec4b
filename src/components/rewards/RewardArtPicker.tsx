import type { RewardArtId } from '../../api/schema';
import { createThemedStyles, radii } from '../../styles';
import { Grid, Touchable } from '../ui';
import { RewardArt } from './RewardArt';
import { rewardArtSet } from './rewardArtSet';

const artIds = Object.keys(rewardArtSet) as RewardArtId[];

export function RewardArtPicker({
  value,
  onChange,
}: {
  value: RewardArtId;
  onChange(value: RewardArtId): void;
}) {
  const styles = useStyles();
  return (
    <Grid columnCount={6}>
      {artIds.map(artId => (
        <Touchable
          key={artId}
          role="radio"
          aria-label={rewardArtSet[artId].label}
          aria-checked={artId === value}
          onPress={() => onChange(artId)}
          style={[styles.tile, artId === value && styles.selected]}
        >
          <RewardArt artId={artId} height={48} />
        </Touchable>
      ))}
    </Grid>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { borderRadius: radii.control, borderWidth: 2, borderColor: colors.background, overflow: 'hidden' },
  selected: { borderColor: colors.text },
}));
