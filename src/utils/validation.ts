import { countCharacters, formatCount, formatNumber } from './text';

/** A property of `inputRules`, which is generated from openapi.yaml. */
export interface InputRule {
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  pattern?: string;
}

/** Returns what is wrong with the text, in a fan's words. A rule with a maximum describes a whole number. */
export function findInputError(
  text: string,
  { minLength = 0, maxLength = Infinity, minimum = 0, maximum, pattern }: InputRule,
  patternMessage = "That doesn't look right.",
): string | undefined {
  const value = text.trim();
  if (maximum !== undefined) {
    const isInRange = /^\d+$/.test(value) && Number(value) >= minimum && Number(value) <= maximum;
    return isInRange ? undefined : `Enter ${formatNumber(minimum)} to ${formatNumber(maximum)}.`;
  }
  const length = countCharacters(value);
  if (length === 0) return minLength > 0 ? 'Fill this in.' : undefined;
  if (length > maxLength) return `That's ${formatCount(length - maxLength, 'character')} too long.`;
  if (pattern && !new RegExp(pattern).test(value)) return patternMessage;
  if (length < minLength) return `Use at least ${formatCount(minLength, 'character')}.`;
  return undefined;
}
