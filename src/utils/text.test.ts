import { preventScoreLineBreaks } from './text';

test.each(['–', '-'])('a score written with "%s" gets a word joiner', dash => {
  expect(preventScoreLineBreaks(`Won 6${dash}3`)).toBe(`Won 6${dash}\u20603`);
});

test('a hyphenated word can still break', () => {
  expect(preventScoreLineBreaks('a 4-star edge')).toBe('a 4-star edge');
});
