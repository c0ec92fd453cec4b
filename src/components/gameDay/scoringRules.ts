interface ScoringRules {
  periods: string[];
  /** The points that one play can add. */
  increments: number[];
}

const MAX_INNING_COUNT = 18;
const overtimes = ['OT', '2OT', '3OT', '4OT'];
const quarters = ['Q1', 'Q2', 'Half', 'Q3', 'Q4', ...overtimes];
const halves = ['H1', 'Half', 'H2', ...overtimes];
const innings = Array.from({ length: MAX_INNING_COUNT }, (_, index) => [
  `Top ${index + 1}`,
  `Bot ${index + 1}`,
]).flat();

const rulesBySportId: Record<string, ScoringRules> = {
  football: { periods: quarters, increments: [6, 1, 3, 2] },
  'mens-basketball': { periods: halves, increments: [1, 2, 3] },
  'womens-basketball': { periods: quarters, increments: [1, 2, 3] },
  baseball: { periods: innings, increments: [1] },
  volleyball: { periods: ['Set 1', 'Set 2', 'Set 3', 'Set 4', 'Set 5'], increments: [1] },
};

export function getScoringRules(sportId: string): ScoringRules {
  return rulesBySportId[sportId] ?? { periods: halves, increments: [1] };
}

/** Fills a clock from the right as digits are typed on a keypad without a colon: "842" becomes "8:42". */
export function formatClockInput(text: string): string {
  const digits = text.replace(/\D/g, '').replace(/^0+/, '').slice(0, 5);
  if (digits === '' && text !== '0') return '';
  const paddedDigits = digits.padStart(3, '0');
  return `${paddedDigits.slice(0, -2)}:${paddedDigits.slice(-2)}`;
}

export function getClockError(clock = ''): string | undefined {
  return /:[6-9]\d$/.test(clock) ? 'Seconds go up to 59.' : undefined;
}
