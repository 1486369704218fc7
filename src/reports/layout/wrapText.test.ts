import fc from 'fast-check';

import { wrapText } from './wrapText';

const FONT = { size: 10 };

test('breaks English between words', () => {
  expect(wrapText('sprayed coating on beams', 90, FONT)).toEqual(['sprayed coating ', 'on beams']);
});

test('breaks Japanese between characters', () => {
  expect(wrapText('けい酸カルシウム板', 55, FONT)).toEqual(['けい酸カル', 'シウム板']);
});

test('breaks a word that is wider than the line', () => {
  expect(wrapText('0123456789', 30, FONT)).toEqual(['01234', '56789']);
});

test('counts an empty line', () => {
  expect(wrapText('a\n\nb', 90, FONT)).toHaveLength(3);
});

test('loses no character', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.integer({ min: 5, max: 200 }), (text, width) => {
      expect(wrapText(text, width, FONT).join('')).toBe(text);
    }),
  );
});
