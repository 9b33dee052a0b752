import { createCopyName, createUniqueName, getNameKey } from '@/utils/profiles/names';

test.each([
  ['letter case', 'NORTH RIDGE', 'north ridge'],
  ['surrounding white space', ' North Ridge ', 'North Ridge'],
  ['repeated white space', 'North\u00a0 Ridge', 'North Ridge'],
  ['Unicode composition', 'Mu\u0308hle', 'Mühle'],
])('getNameKey ignores %s', (_difference, name, otherName) => {
  expect(getNameKey(name)).toBe(getNameKey(otherName));
});

test.each([
  [[], 'Park'],
  [[' park '], 'Park (2)'],
  [['Park', 'PARK (2)'], 'Park (3)'],
])('createUniqueName avoids %j with %j', (existingNames, expectedName) => {
  expect(createUniqueName('Park', existingNames)).toBe(expectedName);
});

describe('createCopyName', () => {
  test('appends "copy"', () => {
    expect(createCopyName('Park', ['Park'])).toBe('Park copy');
  });

  test('numbers the copy of a copy', () => {
    expect(createCopyName('Park copy', ['Park', 'Park copy'])).toBe('Park copy 2');
  });

  test('truncates the name to stay within 40 characters', () => {
    expect(createCopyName('x'.repeat(40), [])).toBe(`${'x'.repeat(35)} copy`);
  });

  test('does not truncate inside a surrogate pair', () => {
    expect(createCopyName('🌬'.repeat(20), [])).toBe(`${'🌬'.repeat(17)} copy`);
  });
});
