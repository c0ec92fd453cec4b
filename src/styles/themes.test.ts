import { fixedColors, getContrastRatio, themes, type ColorToken } from '.';

const MIN_CONTRAST_RATIO = 4.5;
const textTokens: ColorToken[] = [
  'text',
  'muted',
  'accentText',
  'coin',
  'streak',
  'success',
  'warning',
  'danger',
];
const groundTokens: ColorToken[] = ['background', 'surface', 'raised'];

test.each(Object.values(themes))('$name text is readable on every ground', ({ colors }) => {
  const unreadablePairs = textTokens.flatMap(text =>
    groundTokens
      .filter(ground => getContrastRatio(colors[text], colors[ground]) < MIN_CONTRAST_RATIO)
      .map(ground => `${text} on ${ground}`),
  );

  expect(unreadablePairs).toEqual([]);
});

test.each(Object.values(themes))(
  '$name onBright is readable on the coin and streak fills',
  ({ colors, fills }) => {
    const ratios = [fills.coin, fills.streak].map(fill => getContrastRatio(colors.onBright, fill));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);

test.each(fixedColors.avatars)('initials are readable on avatar color %s', avatarColor => {
  expect(getContrastRatio(themes.blackout.colors.onDark, avatarColor)).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});
