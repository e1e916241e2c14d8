import { MEMBER_LIST_LIMITS } from '@winery-guide/schemas';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { readSheet } from './sheet';
import { listFile } from './testing/plans';

const CLEAN = 'name,town,hours\nViña Peña,Lodi,Sat 10am–5pm\n';
const CELLS = { name: 'Viña Peña', town: 'Lodi', hours: 'Sat 10am–5pm' };
const read = (file, columns?) => readSheet(Buffer.from(file), columns);
const cellsOf = async (file) => (await read(file)).rows.map(({ cells }) => cells);

describe('a file as spreadsheets save it', () => {
  it.each([
    ['UTF-8 with a byte order mark', `\ufeff${CLEAN}`],
    ['UTF-16LE', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(CLEAN.replace('–', '\x96'), 'latin1')],
    ['semicolons', CLEAN.replaceAll(',', ';')],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['a separator hint', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
    ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
    ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
    ['a title', `Members, by name\n\n${CLEAN}`],
    ['empty rows and columns', ',,,\n,name,town,hours\n,,,\n,Viña Peña,Lodi,Sat 10am–5pm\n\n'],
    ['other headings', CLEAN.replace('name,town,hours', 'Winery Name*, Physical CITY ,openingHours')],
    ['a repeated header', `${CLEAN}name,town,hours\n`],
    ['stray spaces', 'name,town,hours\n Viña\u00a0 Peña ,Lodi\u200b,Sat 10am–5pm'],
    ['full-width letters', CLEAN.replace('Lodi', 'Ｌｏｄｉ')],
    ['colour codes', CLEAN.replace('Lodi', '\x1b[32mLodi\x1b[0m')],
  ])('reads %s', async (_, file) => {
    expect(await cellsOf(file)).toEqual([CELLS]);
  });

  it('reads UTF-8 with a single accent', async () => {
    expect((await cellsOf(listFile('one-accent.csv')))[0].name).toBe('Château Fern');
  });

  it('takes words for nothing as empty cells', async () => {
    expect(await cellsOf('name,town,phone,fee\nA,Lodi,N/A,-')).toMatchObject([{ phone: '', fee: '' }]);
  });
});

describe('a workbook', () => {
  const timeCell = (hour, minute) => ({ value: (hour + minute / 60) / 24, format: 'h:mm' });

  it('is read from the sheet with the list, with its numbers and times', async () => {
    const members = [
      ['Members'],
      [],
      ['Name', 'Zip', 'Sat Open', 'Sat Close'],
      ['Heron Rise', 2790, timeCell(10, 20), timeCell(17, 0)],
    ];
    const file = await writeWorkbook([
      { sheet: 'Read me', data: [['Kept by the office']] },
      { sheet: 'Members', data: members },
    ]).toBuffer();
    const { rows, notices } = await read(file);
    expect(rows).toMatchObject([
      { line: 4, cells: { postalCode: '2790' }, hours: { text: 'Sat: 10:20-17:00' } },
    ]);
    expect(notices).toEqual(['Read the sheet "Members", and not "Read me".']);
  });

  it.each([
    ['<row r="490000"><c r="A490000"><v>1</v></c></row>', 'more rows than the limit of 50,000'],
    ['<row r="9"><c r="XFD9"><v>1</v></c></row>', 'more columns than the limit'],
  ])('is refused with %s', async (row, cause) => {
    const parts = unzipSync(await writeWorkbook([['name', 'town']]).toBuffer());
    const sheet = Buffer.from(parts['xl/worksheets/sheet1.xml']).toString();
    parts['xl/worksheets/sheet1.xml'] = strToU8(sheet.replace('</sheetData>', `${row}</sheetData>`));
    await expect(read(zipSync(parts))).rejects.toThrow(cause);
  });

  it('is refused when it unpacks to too much', async () => {
    const padded = zipSync({ 'xl/sharedStrings.xml': Buffer.alloc(151 * 2 ** 20, 'a') }, { level: 1 });
    await expect(read(padded)).rejects.toThrow('limit of 150 MB');
  });
});

it('counts lines as an editor does', async () => {
  const { rows } = await read(
    'Title\r\n\r\nname,town,description\r\nA,Lodi,"two\r\nlines"\r\n\r\nB,Lodi,\r\n',
  );
  expect(rows.map(({ line }) => line)).toEqual([4, 7]);
});

it.each([
  ['nothing', '', 'empty'],
  ['a header alone', 'name,town\n', 'no rows'],
  ['a stray quote', 'name,town\nA,Lodi\n"B,Lodi\nC,Lodi', 'Line 3 has a quotation mark'],
  ['a broken workbook', 'PK\x03\x04', 'damaged'],
  ['an old workbook', Buffer.from('d0cf11e0', 'hex'), 'save it as xlsx'],
  ['a row too many', `name,town\n${'A,B\n'.repeat(MEMBER_LIST_LIMITS.rows + 1)}`, 'limit of 50,000'],
])('refuses %s', async (_, file, cause) => {
  await expect(read(file)).rejects.toThrow(cause);
});
