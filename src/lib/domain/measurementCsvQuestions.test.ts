import { parseMeasurementCsv } from './measurementCsv';

function parseDates(dates, answers = {}) {
  const rows = dates.map((date) => `${date},150,100,90`);
  return parseMeasurementCsv(['Date,CC (in),SS (in),ST (in)', ...rows].join('\n'), { today: '2027-06-01', ...answers });
}

function listDates({ measurements }) {
  return measurements.map(({ date }) => date);
}

describe('date order', () => {
  it('withholds only the rows that depend on it', () => {
    expect(parseDates(['8/5/2026', '8/8/2026'])).toMatchObject({
      measurements: [{ date: '2026-08-08' }],
      errors: [{ rowNumber: 2, message: 'The date “8/5/2026” could have the day or the month first.' }],
      questions: [{ topic: 'dateOrder', example: { text: '8/5/2026' } }],
    });
  });

  it.each([
    ['8/5/2026', 'monthFirst', '2026-08-05'],
    ['8/5/2026', 'dayFirst', '2026-05-08'],
    ['26-08-05', 'yearFirst', '2026-08-05'],
  ])('reads %s with the answer %s', (text, dateOrder, expectedDate) => {
    expect(listDates(parseDates([text], { dateOrder }))).toEqual([expectedDate]);
  });

  it('does not read 26-08-05 as a day in 2005 without asking', () => {
    expect(parseDates(['26-08-05'])).toMatchObject({ measurements: [], questions: [{ topic: 'dateOrder' }] });
  });

  it.each([
    ['Date (DD/MM/YYYY)', '2026-08-05'],
    ['Date m/d/yy', '2026-05-08'],
  ])('comes from the header %s', (header, expectedDate) => {
    expect(listDates(parseMeasurementCsv(`${header},CC (in),SS,ST\n05/08/2026,150,100,90`))).toEqual([expectedDate]);
  });

  it.each([
    ['8/D/2026', 'monthFirst'],
    ['D/8/2026', 'dayFirst'],
  ])('is evident from a week of daily rows like %s', (format, dateOrder) => {
    const dates = [1, 2, 3, 4, 5, 6, 7].map((day) => format.replace('D', day));

    expect(parseDates(dates)).toMatchObject({ errors: [], inferredAnswers: { dateOrder } });
  });

  it('is evident where another order would give each row a year of its own', () => {
    expect(listDates(parseDates(['15-08-26', '20-08-26', '25-08-26']))).toEqual([
      '2026-08-15',
      '2026-08-20',
      '2026-08-25',
    ]);
  });

  it('is evident from dotted dates between semicolons', () => {
    expect(listDates(parseMeasurementCsv('Date;CC (in);SS;ST\n05.08.2026;150;100;90'))).toEqual(['2026-08-05']);
  });

  it('stays open for rows that could be daily or monthly', () => {
    expect(listDates(parseDates(['1/7/2026', '1/8/2026', '1/9/2026', '1/10/2026']))).toEqual([]);
  });

  it('stays open in a file that mixes both orders', () => {
    expect(listDates(parseDates(['13/8/2026', '8/14/2026', '8/5/2026']))).toEqual(['2026-08-13', '2026-08-14']);
  });
});

describe('year', () => {
  it('is asked for when the dates have none', () => {
    expect(parseDates(['5-Aug'])).toMatchObject({
      measurements: [],
      errors: [{ rowNumber: 2, message: 'The date “5-Aug” has no year.' }],
      questions: [{ topic: 'year' }],
    });
  });

  it('comes from the answer', () => {
    expect(listDates(parseDates(['Jun 30', '8/20'], { year: 2025 }))).toEqual(['2025-06-30', '2025-08-20']);
  });

  it('advances in a season that crosses New Year', () => {
    expect(listDates(parseDates(['30 Dec', '2 Jan'], { year: 2026 }))).toEqual(['2026-12-30', '2027-01-02']);
  });

  it('comes from a year column', () => {
    expect(listDates(parseMeasurementCsv('Year,Date,CC (in),SS,ST\n"2,024",Aug 5,150,100,90'))).toEqual(['2024-08-05']);
  });
});

describe('unit', () => {
  const text = 'Date,CC,SS,ST\n2026-08-05,127,90,80';

  it('is asked for when the file gives none', () => {
    expect(parseMeasurementCsv(text)).toMatchObject({
      measurements: [],
      errors: [{ rowNumber: 2, message: 'The file does not give the unit: the lengths could be inches or cm.' }],
      questions: [{ topic: 'lengthUnit' }],
    });
  });

  it('comes from the answer', () => {
    expect(parseMeasurementCsv(text, { lengthUnit: 'cm' }).measurements).toMatchObject([{ ccIn: 50 }]);
  });

  it.each([
    ['a size that no pumpkin has in inches', 'Date,CC,SS,ST\n2026-08-05,381,254,228.6', 150],
    ['a weight in lb for inches', 'Date,CC,SS,ST,Est. weight (lbs)\n2026-08-05,150,100,90,900', 150],
    ['a weight in kg for inches', 'Date,CC,SS,ST,Weight kg\n2026-08-05,150,100,90,415', 150],
    ['a weight in kg for cm', 'Date,CC,SS,ST,kg\n2026-08-05,254,160,150,115', 100],
    ['a title', `Bertha, all lengths in inches\n${text}`, 127],
  ])('is evident from %s', (_evidence, fileText, expectedCcIn) => {
    expect(parseMeasurementCsv(fileText).measurements).toMatchObject([{ ccIn: expectedCcIn }]);
  });

  it.each([
    ['rows in both units', `${text}\n2026-08-06,325,230,204`],
    ['one mistyped length', `${text}\n2026-08-06,128,900,81`],
    ['a weight that fits neither unit', 'Date,CC,SS,ST,Weight\n2026-08-05,150,100,90,200'],
    ['a title about something else', `Rain this week: 2 inches\n${text}`],
    [
      'a weight in one row of three',
      'Date,CC,SS,ST,Weight\n2026-07-05,148,99,89,\n2026-07-06,149,99,90,\n2026-07-07,150,100,90,900',
    ],
  ])('is not inferred from %s', (_evidence, fileText) => {
    expect(parseMeasurementCsv(fileText).measurements).toEqual([]);
  });

  it('is the answer, whatever is inferred', () => {
    const { measurements } = parseMeasurementCsv('Date,CC,SS,ST\n2026-08-05,381,254,228.6', { lengthUnit: 'in' });

    expect(measurements).toMatchObject([{ ccIn: 381 }]);
  });

  it("is the header's, whatever the answer", () => {
    expect(parseDates(['2026-08-05'], { lengthUnit: 'cm' }).measurements).toMatchObject([{ ccIn: 150 }]);
  });
});

describe('columns', () => {
  it.each([
    ['an unknown header', 'Date,Round (in),SS (in),ST (in)\n2026-08-05,150,100,90'],
    ['two headers of one meaning', 'Date,CC (Bertha),CC (Tiny),SS (in),ST (in)\n2026-08-05,150,120,100,90'],
  ])('asks about %s', (_variant, text) => {
    expect(parseMeasurementCsv(text)).toMatchObject({
      measurements: [],
      errors: [{ rowNumber: 1, message: 'The header must name exactly one circumference (CC) column.' }],
      questions: [{ topic: 'column', role: 'ccIn' }],
    });
  });

  it('reads a file without a header from the answers', () => {
    const answers = { lengthUnit: 'in', columnIndexes: { pumpkinLabel: 0, date: 1, ccIn: 2, ssIn: 4, stIn: 3 } };

    expect(parseMeasurementCsv('P1;2026-08-05;150,5;90;100', answers).measurements).toEqual([
      { pumpkinLabel: 'P1', date: '2026-08-05', ccIn: 150.5, ssIn: 100, stIn: 90 },
    ]);
  });

  it('does not ask whether a column of notes holds the names', () => {
    expect(parseMeasurementCsv('Date,CC (in),SS,ST,Notes\n2026-08-05,150,100,90,Hail').questions).toEqual([]);
  });

  it('asks whether an unknown text column holds the names', () => {
    const { questions } = parseMeasurementCsv('Specimen,Date,CC (in),SS,ST\nBertha,2026-08-05,150,100,90');

    expect(questions).toEqual([{ topic: 'column', role: 'pumpkinLabel' }]);
  });
});
