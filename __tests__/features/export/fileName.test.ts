import fc from 'fast-check';
import { createBaseName } from '../../../src/features/export/fileName';
import { EXPORT_FORMATS } from '../../../src/features/export/formats';

test.each(['Episode #42, 100% raw (v1.2)', 'Müller 東京 🎙', 'مقابلة', 'Conference'])(
  'keeps the title %j',
  title => {
    expect(createBaseName(title)).toBe(title);
  },
);

test.each([
  ['../../database/hearmark', 'database hearmark'],
  ['C:\\Users\\me', 'C Users me'],
  ['Q: "why?" <a|b> *', 'Q why a b'],
  ['line\nbreak\t\0end', 'line break end'],
  ['.hidden. ', 'hidden'],
  ['report\u202Eexe', 'report exe'],
  ['CON', '_CON'],
  ['aux.part 1', '_aux.part 1'],
  ['..', 'Bookmarks'],
  ['???', 'Bookmarks'],
])('turns the title %j into %j', (title, expectedName) => {
  expect(createBaseName(title)).toBe(expectedName);
});

test('shortens a long title without splitting an emoji', () => {
  expect(createBaseName(`a${'🎙'.repeat(500)}`)).toBe(`a${'🎙'.repeat(39)}`);
});

test.each(Object.entries(EXPORT_FORMATS))(
  'keeps the longest %s file name within 255 bytes',
  (_formatName, { nameSuffix }) => {
    const fileName = createBaseName('東'.repeat(500)) + nameSuffix;

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  },
);

test('turns any title into one visible path segment', () => {
  const titleArbitrary = fc.string({ unit: fc.constantFrom(...'a. /\\\n\0', '\ud83c') });
  const property = fc.property(titleArbitrary, title => {
    expect(createBaseName(title)).toMatch(/^(Bookmarks|a|a[a. ]*a)$/);
  });

  fc.assert(property, { seed: 1 });
});
