import type { Sport } from '../../api/schema';

export function buildSportOptions(sports: Sport[]): { value: string; label: string }[] {
  return sports.map(({ id, name }) => ({ value: id, label: name }));
}

/** The options of a filter, in which `undefined` selects every sport. */
export function buildSportFilterOptions(sports: Sport[]): { value: string | undefined; label: string }[] {
  return [{ value: undefined, label: 'All sports' }, ...buildSportOptions(sports)];
}
