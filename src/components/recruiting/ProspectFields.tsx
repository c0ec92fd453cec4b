import { useController, type Control } from 'react-hook-form';
import { inputRules } from '../../api/inputRules';
import { useSports } from '../../hooks/sports/useSports';
import { buildSportOptions } from '../sports/sportOptions';
import { ChipPicker, Column, Field, FormTextField, ListRow, Row, RowGroup, Stepper, SwitchRow } from '../ui';
import type { ProspectFormValues } from './prospectFormValues';
import { statusOptions } from './prospectStatuses';

const rules = inputRules.ProspectInput;

export function ProspectFields({ control }: { control: Control<ProspectFormValues> }) {
  const { data: sports = [] } = useSports();
  const sportId = useController({ control, name: 'sportId' }).field;
  const status = useController({ control, name: 'status' }).field;
  const stars = useController({ control, name: 'stars' }).field;
  const isTransfer = useController({ control, name: 'isTransfer' }).field;

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="name"
        rule={rules.name}
        label="Name"
        placeholder="First and last name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Row gap="md" align="flex-start">
        <Column fill>
          <FormTextField
            control={control}
            name="position"
            rule={rules.position}
            label="Position"
            placeholder="QB"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Column>
        <Column fill>
          <FormTextField control={control} name="classYear" rule={rules.classYear} label="Class of" />
        </Column>
      </Row>
      <Field label="Sport">
        <ChipPicker
          wrap
          options={buildSportOptions(sports)}
          value={sportId.value}
          onChange={sportId.onChange}
        />
      </Field>
      <Field label="Status">
        <ChipPicker wrap options={statusOptions} value={status.value} onChange={status.onChange} />
      </Field>
      <RowGroup>
        <ListRow
          title="Stars"
          subtitle="0 shows as unrated"
          trailing={<Stepper label="stars" {...rules.stars} value={stars.value} onChange={stars.onChange} />}
        />
        <SwitchRow
          title="Transfer"
          subtitle="From the portal"
          value={isTransfer.value}
          onChange={isTransfer.onChange}
        />
      </RowGroup>
      <FormTextField
        control={control}
        name="school"
        rule={rules.school}
        label="School"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="hometown"
        rule={rules.hometown}
        label="Hometown"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="notes"
        rule={rules.notes}
        label="Insider notes"
        placeholder="What you are hearing"
        hint="Only premium members can read these."
        multiline
        showsCounter
      />
    </Column>
  );
}
