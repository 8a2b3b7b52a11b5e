import fc from 'fast-check';
import { formatCsv } from '../../../src/features/export/formats/csv';
import { createRowFixture, SYNTAX_TEXT } from '../../../test/export/exportRows';
import { parseCsv } from '../../../test/export/readers';

function readRecord(overrides: Parameters<typeof createRowFixture>[0]) {
  return parseCsv(formatCsv([createRowFixture(overrides)]))[0];
}

test('writes a byte order mark, the eleven columns and CRLF line ends', () => {
  const csv = formatCsv([
    createRowFixture({ id: 'a', startMs: 65_250, title: 'Cough' }),
    createRowFixture({ id: 'b', startMs: 120_000, endMs: 150_500, note: 'Cut, "maybe"' }),
  ]);

  expect(csv).toBe(
    '\uFEFFfile,bookmark_id,kind,start,end,start_ms,end_ms,title,note,memo_files,transcripts\r\n' +
      'Interview,a,point,00:01:05.250,,65250,,Cough,,,\r\n' +
      'Interview,b,range,00:02:00.000,00:02:30.500,120000,150500,,"Cut, ""maybe""",,\r\n',
  );
});

test.each([
  [0, '00:00:00.000'],
  [3_599_999, '00:59:59.999'],
  [90_061_007, '25:01:01.007'],
  [360_000_000, '100:00:00.000'],
])('writes %i ms as %s', (startMs, expectedStart) => {
  expect(readRecord({ startMs }).start).toBe(expectedStart);
});

test('keeps the end of a range that ends at 0', () => {
  expect(readRecord({ startMs: 0, endMs: 0 })).toMatchObject({ end: '00:00:00.000', end_ms: '0' });
});

test('keeps separators, quotes, umlauts and line breaks within their cells', () => {
  const text = { title: 'Müller, "Größe"; Teil 2', note: 'First\nSecond\r\n\r\nThird\t🎙' };

  expect(readRecord(text)).toMatchObject(text);
});

test.each(['a;b', 'a\tb'])('quotes %j, which some spreadsheet settings would split', title => {
  expect(formatCsv([createRowFixture({ title })])).toContain(`,"${title}",`);
});

test.each([
  ['- remove cough', "'- remove cough"],
  ['+3 dB', "'+3 dB"],
  ['=1+1', "'=1+1"],
  ['@editor', "'@editor"],
  ['\t=1+1', "'\t=1+1"],
  ['\r=1+1', "'\r=1+1"],
  ['=SUM(1,\n2)', "'=SUM(1,\n2)"],
])('keeps the note %j from being read as a formula', (note, expectedCell) => {
  expect(readRecord({ note }).note).toBe(expectedCell);
});

test('keeps a formula in any other text column from being evaluated', () => {
  const record = readRecord({ fileTitle: '=A1', title: '=A2', memos: [{ transcript: '=A3' }] });

  expect(record).toMatchObject({ file: "'=A1", title: "'=A2", transcripts: "'=A3" });
});

test('lists memo files and transcripts in the same order', () => {
  const record = readRecord({ id: 'a', memos: [{ transcript: 'One' }, { transcript: 'Two' }] });

  expect(record).toMatchObject({
    memo_files: 'memos/a_1.m4a | memos/a_2.m4a',
    transcripts: 'One | Two',
  });
});

test.each(['pending', 'running', 'failed', 'unavailable'] as const)(
  'leaves an empty entry for a transcript that is %s',
  transcriptState => {
    const record = readRecord({ memos: [{ transcriptState }, { transcript: 'Two' }] });

    expect(record.transcripts).toBe(' | Two');
  },
);

test('leaves transcripts empty when no memo is done', () => {
  const record = readRecord({
    memos: [{ transcriptState: 'pending' }, { transcriptState: 'failed' }],
  });

  expect(record.transcripts).toBe('');
});

test('csv-parse reads any text back, with an apostrophe only before a formula', () => {
  const property = fc.property(SYNTAX_TEXT, text => {
    const expectedCell = [...'=+-@\t\r'].includes(text[0]) ? `'${text}` : text;

    const { file, title, note, transcripts } = readRecord({
      fileTitle: text,
      title: text,
      note: text,
      memos: [{ transcript: text }],
    });

    expect([file, title, note, transcripts]).toEqual(Array(4).fill(expectedCell));
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
