import type { NamePlayerCandidate } from '../../api/schema';
import { normalizeSearchText } from '../../utils/text';

/** Returns the players whose names contain every term. Names in which each term starts a word come first. */
export function searchCandidates(
  candidates: NamePlayerCandidate[],
  searchText: string,
): NamePlayerCandidate[] {
  const terms = normalizeSearchText(searchText).split(' ').filter(Boolean);
  if (terms.length === 0) return [];
  const prefixMatches: NamePlayerCandidate[] = [];
  const substringMatches: NamePlayerCandidate[] = [];
  for (const candidate of candidates) {
    const name = normalizeSearchText(candidate.name);
    if (terms.every(term => ` ${name}`.includes(` ${term}`))) prefixMatches.push(candidate);
    else if (terms.every(term => name.includes(term))) substringMatches.push(candidate);
  }
  return [...prefixMatches, ...substringMatches];
}
