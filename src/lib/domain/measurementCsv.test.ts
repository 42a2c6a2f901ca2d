import fc from 'fast-check';

import { parseMeasurementCsv } from './measurementCsv';

const HEADER = 'Pumpkin,Date,CC (in),SS (in),ST (in)';
const ROWS = 'P1,2026-08-05,150.5,100,90\nP2,2026-08-20,120,80.25,75';
const VALID_FILE = `${HEADER}\n${ROWS}\n`;
const EXPECTED_MEASUREMENTS = [
  { pumpkinLabel: 'P1', date: '2026-08-05', ccIn: 150.5, ssIn: 100, stIn: 90 },
  { pumpkinLabel: 'P2', date: '2026-08-20', ccIn: 120, ssIn: 80.25, stIn: 75 },
];

function parseLines(...lines) {
  return parseMeasurementCsv(lines.join('\n'), { today: '2026-09-01' });
}

describe('variants of a valid file', () => {
  it.each([
    ['no change', VALID_FILE],
    ['semicolons', VALID_FILE.replaceAll(',', ';')],
    ['tabs', VALID_FILE.replaceAll(',', '\t')],
    ['vertical bars', VALID_FILE.replaceAll(',', '|')],
    ['a space after each separator', VALID_FILE.replaceAll(',', ', ')],
    ['semicolons and decimal commas', VALID_FILE.replaceAll(',', ';').replaceAll('.', ',')],
    ['a quoted decimal comma', VALID_FILE.replace('150.5', '"150,5"')],
    ['fractions', VALID_FILE.replace('150.5', '150 1/2').replace('80.25', '80¼')],
    ['exponent notation', VALID_FILE.replace('150.5', '1.505E+02')],
    ['units in cells', VALID_FILE.replace('150.5', '150.5"').replace('100', '254 cm')],
    ['a byte order mark and Windows line ends', `\ufeff${VALID_FILE.replaceAll('\n', '\r\n')}`],
    ['mixed line ends', VALID_FILE.replace('\n', '\r')],
    ['title rows', `My patch, 2026\nDate: today\n\n${VALID_FILE.replaceAll(',', ';')}`],
    ["Excel's separator line", `sep=,\n${VALID_FILE}`],
    ['blank rows', VALID_FILE.replace('\nP2', '\n\n,,,,\n  \nP2')],
    ['more empty rows at the end than the row limit', VALID_FILE + ',,,,\n'.repeat(110_000)],
    ['days without lengths', `${VALID_FILE}P1,2026-08-21,,,\nP1,2026-12-22,-,-,-`],
    ['a repeated header', VALID_FILE.replace('\nP2', `\n${HEADER}\nP2`)],
    ['extra columns', VALID_FILE.replaceAll('\n', ',Rain,\n')],
    ['upper-case headers', `${HEADER.toUpperCase()}\n${ROWS}`],
    ["growers' names", `Fruit,Date,Circ (in),Side to side (in),End to end (in)\n${ROWS}`],
    ['abbreviations', `Name,Date,C.C. [inches],S-S,EE\n${ROWS}`],
    ['field names', `pumpkinLabel,date,ccIn,ssIn,stIn\n${ROWS}`],
    ['inch marks in headers', `Pumpkin,Date,Circumference",SS",Stem to blossom"\n${ROWS}`],
    ['a row of units', `Pumpkin,Date,CC,SS,ST\n,,in,in,in\n${ROWS}`],
    ['a header on two rows', `Pumpkin,Date,Tape,,\n,,CC (in),SS (in),ST (in)\n${ROWS}`],
    [
      'another column order',
      'ST (in),SS (in),CC (in),Date,Pumpkin\n90,100,150.5,2026-08-05,P1\n75,80.25,120,2026-08-20,P2',
    ],
  ])('reads %s', (_variant, text) => {
    expect(parseLines(text)).toMatchObject({ measurements: EXPECTED_MEASUREMENTS, errors: [], questions: [] });
  });

  it.each([
    ['8/5/2026', '8/20/2026'],
    ['05/08/2026', '20/08/2026'],
    ['5.8.26', '20.8.26'],
    ['2026/8/5', '20260820'],
    ['5 Aug 2026', '20-Aug-26'],
    ['August 5th, 2026', 'Thursday, August 20, 2026'],
    ['5. August 2026', '20 août 2026'],
    ['8/5/2026 10:15 PM', '8/20/2026 07:00:00'],
    ['2026-08-05T22:15:00-06:00', '2026-08-20T00:00:00.000Z'],
    ['46239', '46254'],
    ['5th of August 2026', '8/20/2026 7:30 a.m.'],
    ['2026/08/05 7:00:00 AM EDT', '2026/08/20 19:00:00 GMT+2'],
  ])('reads the dates %s and %s', (firstDate, secondDate) => {
    const text = VALID_FILE.replace('2026-08-05', `"${firstDate}"`).replace('2026-08-20', `"${secondDate}"`);

    expect(parseLines(text).measurements).toEqual(EXPECTED_MEASUREMENTS);
  });

  it.each([
    ['(cm)', '381,254,228.6'],
    ['in cm', '381,254,228.6'],
    ['(mm)', '3810,2540,2286'],
    ['(m)', '3.81,2.54,2.286'],
  ])('converts lengths headed %s', (unit, lengths) => {
    const { measurements } = parseLines(`Date,CC ${unit},SS ${unit},ST ${unit}`, `2026-08-05,${lengths}`);

    expect(measurements).toMatchObject([{ ccIn: 150, ssIn: 100, stIn: 90 }]);
  });
});

describe('PumpkinPal', () => {
  it('reads the export of all pumpkins, with the month first and a unit in each row', () => {
    const { measurements } = parseLines(
      '"userId","date","estimatedWeight","circumference","endToEnd","sideToSide","measurementUnit","pumpkinId"',
      '"abc123","8/7/2026","923.45",383.54,231.14,256.54,"cm","P1"',
      '"abc123","8/5/2026","900.42","150",90,100,"in","P1"',
    );

    expect(measurements).toEqual([
      { pumpkinLabel: 'P1', date: '2026-08-07', ccIn: 151, ssIn: 101, stIn: 91 },
      { pumpkinLabel: 'P1', date: '2026-08-05', ccIn: 150, ssIn: 100, stIn: 90 },
    ]);
  });

  it('reads the export of one pumpkin, which has no name', () => {
    const result = parseLines(
      '"userId","date","dap","estimatedWeight","gain","dailyGain","circumference","endToEnd","sideToSide","measurementUnit"',
      '"abc123","8/5/2026",46,"900.42","","",150,90,100,"in"',
    );

    expect(result).toMatchObject({
      measurements: [{ pumpkinLabel: null, date: '2026-08-05', ccIn: 150, ssIn: 100, stIn: 90 }],
      questions: [],
    });
  });
});

describe('pollination date', () => {
  it('follows from a column of days after pollination', () => {
    const { rows } = parseLines(`${HEADER},DAP`, 'P1,2026-08-05,150,100,90,46');

    expect(rows).toMatchObject([{ pollinationDate: '2026-06-20' }]);
  });

  it.each(['', '-3', '46239', '#VALUE!'])('stays empty for %j days after pollination', (dayCountText) => {
    const { rows } = parseLines(`${HEADER},DAP`, `P1,2026-08-05,150,100,90,${dayCountText}`);

    expect(rows).toMatchObject([{ pollinationDate: null }]);
  });
});

describe('errors', () => {
  it('leaves out a row whose unquoted decimal comma pushes a length into an empty column', () => {
    expect(parseLines(`${HEADER},Notes`, 'P1,2026-08-05,150,5,100,90')).toMatchObject({
      measurements: [],
      errors: [{ rowNumber: 2, message: 'A decimal comma seems to have split a length in two. Write it like 93.5.' }],
    });
  });

  it.each([
    ['P3,2026-09-02,150,100,90', 'The date 2 September 2026 is in the future.'],
    ['P3,2026-02-30,150,100,90', '“2026-02-30” is not a calendar date. Write it like 2026-08-25.'],
    ['P3,2026-08-06T04:15Z,150,100,90', '“2026-08-06T04:15Z” is not a calendar date. Write it like 2026-08-25.'],
    ['Total,,270.5,180.25,165', 'The date is missing.'],
    ['P3,2026-08-06,150,,90', 'The side to side (SS) is missing.'],
    ['P3,2026-08-06,150,100,#DIV/0!', 'The stem to blossom (ST) is “#DIV/0!”, which is not a length.'],
    ['P3,2026-08-06,401,100,90', 'The circumference (CC) of 401 in is outside the range of 1 to 400 inches.'],
    ['P3,2026-08-06,0,100,90', 'The circumference (CC) of 0 in is outside the range of 1 to 400 inches.'],
    [',2026-08-06,150,100,90', 'The pumpkin name is missing.'],
    [
      'Michael Jordan the Magnificent2,2026-08-06,150,100,90',
      'The pumpkin name “Michael Jordan the Magnificent2” is longer than 30 characters.',
    ],
    [
      'K\ufffdrbis,2026-08-06,150,100,90',
      'The pumpkin name “K\ufffdrbis” has unreadable letters. Save the file as “CSV UTF-8”.',
    ],
    ['P3,2026-08-06,150,5,100,90', 'The row has more columns than the header. A comma may have split a value.'],
    ['"P3,2026-08-06,150,100,90', 'A quotation mark (") is not closed, which may also hide the rows below.'],
  ])('leaves out only the row %s', (row, message) => {
    expect(parseLines(HEADER, ROWS, '', row)).toMatchObject({
      measurements: EXPECTED_MEASUREMENTS,
      errors: [{ rowNumber: 5, message }],
    });
  });

  it.each([
    ['', 'The file is empty.'],
    [HEADER, 'The file has no rows below its header.'],
    [`${HEADER}\nP1,2026-08-05,,,`, 'No row below the header has any lengths.'],
    ['Date,CC,SS\n2026-08-05,150,100', 'The header must name exactly one stem to blossom (ST) column.'],
    [
      'Date,OTT\n2026-08-05,340',
      'The file needs columns for the date, circumference, side to side and stem to blossom.',
    ],
  ])('rejects the file %j', (text, message) => {
    expect(parseLines(text)).toMatchObject({ isFileRejected: true, errors: [{ rowNumber: 1, message }] });
  });

  it('rejects a file with values beyond row 100,000', () => {
    expect(parseLines(HEADER, '\n'.repeat(100_000), ROWS).errors).toEqual([
      { rowNumber: 100_001, message: 'The file has more than 100000 rows. Split it into smaller files.' },
    ]);
  });

  it("rejects a date before the row's pollination date", () => {
    const { errors } = parseLines(`${HEADER},Pollinated`, 'P1,2026-06-19,20,15,15,2026-06-20');

    expect(errors).toEqual([{ rowNumber: 2, message: 'The date 19 June 2026 is before pollination on 20 June 2026.' }]);
  });

  it('rejects a row whose unit contradicts the header', () => {
    const { errors } = parseLines(`${HEADER},Unit`, 'P1,2026-08-05,381,254,228,cm');

    expect(errors).toEqual([{ rowNumber: 2, message: 'The unit is “cm” in this row, but “in” in the header.' }]);
  });

  it('reports the earlier of two different rows for one pumpkin and day', () => {
    expect(parseLines(HEADER, 'P1,2026-08-05,150,100,90', 'p1,2026-08-05,151,100,90')).toMatchObject({
      measurements: [{ ccIn: 151 }],
      errors: [
        { rowNumber: 2, message: 'Row 3 has the same pumpkin and date with other lengths, and replaces this one.' },
      ],
    });
  });

  it('reads a repeated row once', () => {
    expect(parseLines(HEADER, ROWS, ROWS)).toMatchObject({ measurements: EXPECTED_MEASUREMENTS, errors: [] });
  });

  it('does not merge two tables without names into one pumpkin', () => {
    const header = 'Date,CC (in),SS (in),ST (in)';

    expect(parseLines(header, '2026-08-05,150,100,90', header, '2026-08-06,60,40,40')).toMatchObject({
      measurements: [{ date: '2026-08-05' }],
      errors: [{ rowNumber: 3, message: 'A second table starts here. Save it as a file of its own to import it.' }],
    });
  });

  it('returns measurements or an error for any corrupted file', () => {
    const editArbitrary = fc.tuple(fc.nat(VALID_FILE.length), fc.nat(20), fc.string({ unit: 'binary-ascii' }));
    const property = fc.property(editArbitrary, ([index, deletedCount, insertedText]) => {
      const text = VALID_FILE.slice(0, index) + insertedText + VALID_FILE.slice(index + deletedCount);
      const { measurements, errors } = parseLines(text);

      expect(measurements.length + errors.length).toBeGreaterThan(0);
    });

    fc.assert(property, { seed: 340, numRuns: 300 });
  });
});
