import type { Prospect, ProspectInput } from '../../api/schema';

export type ProspectFormValues = Omit<ProspectInput, 'classYear'> & { classYear: string };

export function buildBlankValues(sportId: string, classYear: number): ProspectFormValues {
  return {
    sportId,
    name: '',
    position: '',
    stars: 0,
    status: 'target',
    classYear: String(classYear),
    isTransfer: false,
    school: '',
    hometown: '',
    notes: '',
  };
}

export function buildEditValues(prospect: Prospect): ProspectFormValues {
  const {
    sportId,
    name,
    position,
    stars,
    status,
    classYear,
    isTransfer,
    school,
    hometown,
    notes = '',
  } = prospect;
  return {
    sportId,
    name,
    position,
    stars,
    status,
    classYear: String(classYear),
    isTransfer,
    school,
    hometown,
    notes,
  };
}
