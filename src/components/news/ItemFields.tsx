import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { inputRules } from '../../api/inputRules';
import type { InsiderItemKind } from '../../api/schema';
import { isPlayableKind, type ItemForm } from '../../hooks/news/useItemForm';
import { useSports } from '../../hooks/sports/useSports';
import { buildSportOptions } from '../sports/sportOptions';
import { ChipPicker, Column, Field, FormTextField, RowGroup, SegmentedControl, SwitchRow } from '../ui';
import { CoverField } from './CoverField';
import { itemKinds } from './itemKinds';
import { MediaLinkField } from './MediaLinkField';

const rules = inputRules.InsiderItemInput;
const kindOptions = Object.entries(itemKinds).map(([kind, { label }]) => ({
  value: kind as InsiderItemKind,
  label,
}));
const tagOptions = [
  'Recruiting',
  'Portal',
  'Injuries',
  'Practice',
  'Preview',
  'Recap',
  'Analysis',
  'Feature',
].map(tag => ({ value: tag, label: tag }));

export function ItemFields({ itemForm }: { itemForm: ItemForm }) {
  const {
    form: { control },
    setField,
  } = itemForm;
  const { data: sports = [] } = useSports();
  const [kind, sportId, tag, premium] = useWatch({ control, name: ['kind', 'sportId', 'tag', 'premium'] });
  return (
    <Column gap="lg">
      <SegmentedControl options={kindOptions} value={kind} onChange={value => setField('kind', value)} />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What's the news?"
        rule={rules.title}
        showsCounter
      />
      {isPlayableKind(kind) && (
        <MediaLinkField itemForm={itemForm} label={kind === 'podcast' ? 'Audio link' : 'Video link'} />
      )}
      <FormTextField
        control={control}
        name="body"
        label="Body"
        placeholder="What you know, and how you know it"
        hint="Start a line with ## (heading), > (quote) or - (list)."
        rule={rules.body}
        multiline
        showsCounter
        style={kind === 'article' && styles.longBody}
      />
      <Field label="Sport">
        <ChipPicker
          options={buildSportOptions(sports)}
          value={sportId}
          onChange={value => setField('sportId', value)}
        />
      </Field>
      <Column gap="sm">
        <FormTextField
          control={control}
          name="tag"
          label="Tag"
          placeholder="Pick one or type your own"
          rule={rules.tag}
        />
        <ChipPicker options={tagOptions} value={tag} onChange={value => setField('tag', value)} />
      </Column>
      <RowGroup>
        <SwitchRow
          title="Premium"
          subtitle="Members only. Everyone sees the title, so keep the scoop out of it."
          value={premium}
          onChange={value => setField('premium', value)}
        />
      </RowGroup>
      <CoverField itemForm={itemForm} />
    </Column>
  );
}

const styles = StyleSheet.create({
  longBody: { minHeight: 200 },
});
