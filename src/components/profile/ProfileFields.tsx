import { AtIcon } from 'phosphor-react-native/src/icons/At';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { inputRules } from '../../api/inputRules';
import type { FlairId } from '../../api/schema';
import type { HandleCheck } from '../../hooks/profile/useHandleCheck';
import { useSports } from '../../hooks/sports/useSports';
import { getSportAppearance } from '../sports/sportAppearance';
import { Badge, QueryView, TextField, TilePicker } from '../ui';
import { flairs } from './flairs';
import { SportTilesSkeleton } from './ProfileSkeletons';

interface ValueProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

export function HandleField({
  value,
  onChange,
  check,
  autoFocus,
}: ValueProps<string> & { check: HandleCheck; autoFocus?: boolean }) {
  const { minLength, maxLength } = inputRules.ProfileInput.handle;
  return (
    <TextField
      label="Handle"
      icon={AtIcon}
      value={value}
      onChangeText={onChange}
      hint={`${minLength} to ${maxLength} letters, numbers or underscores.`}
      error={check.error}
      characterLimit={maxLength}
      trailing={check.isAvailable && <Badge label="Available" color="success" icon={CheckCircleIcon} />}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="ascii-capable"
      textContentType="nickname"
    />
  );
}

export function FavoriteSportsPicker({ value, onChange }: ValueProps<string[]>) {
  return (
    <QueryView query={useSports()} skeleton={<SportTilesSkeleton />}>
      {sports => (
        <TilePicker
          role="checkbox"
          options={sports.map(({ id, name }) => ({
            value: id,
            label: name,
            icon: getSportAppearance(id).icon,
          }))}
          selectedValues={value}
          onToggle={sportId =>
            onChange(value.includes(sportId) ? value.filter(id => id !== sportId) : [...value, sportId])
          }
        />
      )}
    </QueryView>
  );
}

export function FlairPicker({ value, onChange }: ValueProps<FlairId | null>) {
  return (
    <TilePicker
      role="radio"
      options={flairs}
      selectedValues={value ? [value] : []}
      onToggle={flairId => onChange(flairId === value ? null : flairId)}
    />
  );
}
