import { useController, type Control } from 'react-hook-form';
import { inputRules } from '../../api/inputRules';
import type { RewardFormValues } from '../../hooks/rewards/useRewardForm';
import { Field, FormTextField, Grid } from '../ui';
import { RewardArtPicker } from './RewardArtPicker';

const rules = inputRules.RewardInput;

export function RewardFields({
  control,
  stockError,
}: {
  control: Control<RewardFormValues>;
  stockError?: string;
}) {
  const { value: artId, onChange: setArtId } = useController({ control, name: 'artId' }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Sticker pack"
        rule={rules.name}
        showsCounter
      />
      <Field label="Art">
        <RewardArtPicker value={artId} onChange={setArtId} />
      </Field>
      <FormTextField
        control={control}
        name="costCoins"
        label="Coins"
        placeholder="What it costs"
        rule={rules.costCoins}
      />
      <Grid columnCount={2}>
        <FormTextField
          control={control}
          name="stock"
          label="Stock"
          placeholder="How many"
          rule={rules.stock}
          error={stockError}
        />
        <FormTextField
          control={control}
          name="perFanLimit"
          label="Per fan"
          placeholder="No limit"
          rule={rules.perFanLimit}
          optional
        />
      </Grid>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What the fan gets"
        rule={rules.description}
        multiline
        showsCounter
      />
      <FormTextField
        control={control}
        name="instructions"
        label="Pickup or delivery"
        placeholder="Where and when to show the claim code"
        rule={rules.instructions}
        multiline
        showsCounter
      />
    </>
  );
}
