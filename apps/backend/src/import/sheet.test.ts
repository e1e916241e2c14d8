import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { decode } from './file';
import { readSheet } from './sheet';

const CLEAN = 'name,town,hours\nViña Peña,Lodi,Sat 10am–5pm\n';
const CELLS = { name: 'Viña Peña', town: 'Lodi', hours: 'Sat 10am–5pm' };
const cellsOf = (text) => readSheet(text).rows.map(({ cells }) => cells);

describe('a file as spreadsheets save it', () => {
  it.each([
    ['utf8', false],
    ['utf8', true],
    ['utf16le', true],
    ['utf16be', true],
    ['windows-1252', false],
  ])('reads %s, byte order mark %s', (encoding, addBOM) => {
    expect(cellsOf(decode(iconv.encode(CLEAN, encoding, { addBOM })))).toEqual([CELLS]);
  });

  it.each([
    ['semicolons', CLEAN.replaceAll(',', ';')],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['a separator hint', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
    ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
    ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
    ['a title', `Members, by name\n\n${CLEAN}`],
    ['empty rows and columns', ',,,\n,name,town,hours\n,,,\n,Viña Peña,Lodi,Sat 10am–5pm\n\n'],
    ['other headings', CLEAN.replace('name,town,hours', 'Winery Name*, CITY ,Opening_Hours (summer)')],
    ['a repeated header', `${CLEAN}name,town,hours\n`],
    ['stray spaces', 'name,town,hours\n Viña\u00a0 Peña ,Lodi\u200b,Sat 10am–5pm'],
    ['colour codes', CLEAN.replace('Lodi', '\x1b[32mLodi\x1b[0m')],
    ['words for nothing', 'name,town,hours,phone,fee\nViña Peña,Lodi,Sat 10am–5pm,N/A,-'],
  ])('reads %s', (_, text) => {
    expect(cellsOf(text)).toEqual([CELLS]);
  });
});

it('counts lines as an editor does', () => {
  const { rows } = readSheet(
    'Title\r\n\r\nname,town,description\r\nA,Lodi,"two\r\nlines"\r\n\r\nB,Lodi,\r\n',
  );
  expect(rows.map(({ line }) => line)).toEqual([4, 7]);
});

it('takes the winery and not its contact as the name', () => {
  const { rows, unusedHeadings } = readSheet('Name,Winery,ZIP\nA contact,Heron Rise,="01234"');
  expect(rows[0].cells).toEqual({ name: 'Heron Rise', postalCode: '01234' });
  expect(unusedHeadings).toEqual(['Name']);
});

it.each([
  ['', 'empty'],
  ['Heron Rise,Lodi', 'no header row'],
  ['name,phone\nHeron Rise,555', 'no header row'],
  ['name,town,Town\nA,B,C', 'two columns called "Town"'],
  ['name,town\nA,Lodi\n"B,Lodi\nC,Lodi', 'Line 3 has a quotation mark'],
])('refuses %j', (text, cause) => {
  expect(() => readSheet(text)).toThrow(cause);
});

it('says so when given a workbook', () => {
  expect(() => decode(Buffer.from('PK\x03\x04'))).toThrow('workbook');
});
