const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value).replace('-', '−');
}

/** Formats 10 as "+10" and -10 as "−10". */
export function formatSignedNumber(value: number): string {
  return (value > 0 ? '+' : '') + formatNumber(value);
}

/** Formats a count with its noun: "1 coin", "2 coins". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Counts as the server does: Unicode code points, after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Removes accents, punctuation and case, so that "o'nunez" finds "O’Núñez". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'’]/g, '')
    .replace(/[\s-]+/g, ' ')
    .toLowerCase()
    .trim();
}

/** Inserts a word joiner (U+2060) after the dash of each score in `text`, so that "78–74" stays on one line. */
export function preventScoreLineBreaks(text: string): string {
  return text.replace(/(\d[–-])(?=\d)/g, '$1\u2060');
}

/** Joins the details that are known: "Wide Receiver · Junior". */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
