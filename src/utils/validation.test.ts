import { findInputError } from './validation';

test('an emoji counts as one character', () => {
  expect(findInputError('🔥'.repeat(120), { maxLength: 120 })).toBeUndefined();
  expect(findInputError('🔥'.repeat(121), { maxLength: 120 })).toBe("That's 1 character too long.");
});

test('surrounding space does not count', () => {
  expect(findInputError('  ab  ', { minLength: 3 })).toBe('Use at least 3 characters.');
});

test.each(['', '0', '9', '1.5', '1e0'])('%j is outside a range of 1 to 8', text => {
  expect(findInputError(text, { minimum: 1, maximum: 8 })).toBe('Enter 1 to 8.');
});
