import { parse } from 'papaparse';

import { writeCsv, type CsvValue } from './csv';

function writeAndRead(row: CsvValue[]): string[] | undefined {
  return parse<string[]>(Buffer.from(writeCsv([row])).toString(), { delimiter: ',' }).data[0];
}

test('starts with a byte order mark and ends each row with CRLF', () => {
  expect(
    Buffer.from(
      writeCsv([
        ['階', 1],
        [null, 2],
      ]),
    ).toString(),
  ).toBe('\uFEFF階,1\r\n,2\r\n');
});

test('keeps commas, quotes and line breaks inside their field', () => {
  const row = ['a,b', 'say "yes"', 'first\nsecond'];

  expect(writeAndRead(row)).toEqual(row);
});

test.each(['=1+1', '+1', '-1', '@A1', '＝1+1', ' =1', '=1\n+2', '\t1'])(
  'neutralizes %j',
  (text) => {
    expect(writeAndRead([text])).toEqual([`'${text}`]);
  },
);

test('neutralizes a formula behind a control character', () => {
  expect(writeAndRead(['\x01=1+1'])).toEqual(["'=1+1"]);
});
