import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { WebVTTParser } from 'webvtt-parser';
import htmlEntities from 'webvtt-parser/html-entities.json';
import { EXPORT_FORMATS } from '../../../src/features/export/formats';
import { createRowFixture, SYNTAX_TEXT } from '../../../test/export/exportRows';
import { parseCsv } from '../../../test/export/readers';

const { audacity, audition, reaper, webVtt } = EXPORT_FORMATS;

const POINT = createRowFixture({ startMs: 65_250, title: 'Cough' });
const RANGE = createRowFixture({ startMs: 120_000, endMs: 150_500, title: 'Cut', note: 'Repeat' });
const RANGE_PAST_24_HOURS = createRowFixture({ startMs: 90_061_007, endMs: 93_661_009 });

const TAB_SEPARATED = { delimiter: '\t', quote: false, record_delimiter: ['\n', '\r'] };

function parseLabels(text: string) {
  return parse(text, { ...TAB_SEPARATED, columns: ['start', 'end', 'text'] });
}

function parseAuditionMarkers(text: string) {
  return parse(text, { ...TAB_SEPARATED, bom: true, columns: true });
}

function parseCues(text: string) {
  const { cues, errors } = new WebVTTParser(htmlEntities).parse(text);
  if (errors.length > 0) {
    throw new Error(`webvtt-parser reported ${JSON.stringify(errors)}`);
  }
  return cues.map(({ startTime, endTime, tree }) => ({
    startTime,
    endTime,
    text: tree.children.map(node => node.value).join(''),
  }));
}

describe.each([
  ['Audacity', audacity, text => parseLabels(text).map(label => label.text)],
  ['REAPER', reaper, text => parseCsv(text).map(marker => marker.Name)],
  ['Audition', audition, text => parseAuditionMarkers(text).map(marker => marker.Name)],
  ['WebVTT', webVtt, text => parseCues(text).map(cue => cue.text)],
])('a marker name for %s', (_editorName, { formatText }, parseNames) => {
  function readNames(...rows) {
    return parseNames(formatText(rows.map(createRowFixture)));
  }

  test.each(['Cut, "maybe"', '"Müller" 東京 🎙', 'Q&A <b>x</b> &amp; a --> b', '- =1+1', '\\ 1'])(
    'reads back as %j',
    title => {
      expect(readNames({ title })).toEqual([title]);
    },
  );

  test('has spaces for tabs and line breaks', () => {
    expect(readNames({ title: 'a\tb\r\nc\n\nd\u2028e' })).toEqual(['a b c d e']);
  });

  test('is the title, then the note, then the transcript, then the number', () => {
    const memos = [{ transcriptState: 'failed' }, { transcript: 'Transcript' }];

    const names = readNames(
      { title: 'Title', note: 'Note', memos },
      { title: ' ', note: 'Note', memos },
      { note: '\n', memos },
      { memos: [{ transcript: '' }] },
    );

    expect(names).toEqual(['Title', 'Note', 'Transcript', 'Bookmark 4']);
  });

  test('shortens a long note without splitting an emoji', () => {
    expect(readNames({ note: '🎙'.repeat(200) })).toEqual([`${'🎙'.repeat(79)}…`]);
  });

  test('keeps every visible character of any title, and leaves the next marker intact', () => {
    const property = fc.property(SYNTAX_TEXT, title => {
      const expectedName = title.match(/\S+/g)?.join(' ') ?? 'Bookmark 1';

      expect(readNames({ title }, { title: 'Next' })).toEqual([expectedName, 'Next']);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('Audacity labels', () => {
  test('have a start, an end and a text, and a point ends where it starts', () => {
    expect(audacity.formatText([POINT, RANGE])).toBe(
      '65.250000\t65.250000\tCough\n120.000000\t150.500000\tCut\n',
    );
  });

  test('keep milliseconds past 24 hours', () => {
    expect(parseLabels(audacity.formatText([RANGE_PAST_24_HOURS]))).toMatchObject([
      { start: '90061.007000', end: '93661.009000' },
    ]);
  });
});

describe('REAPER markers', () => {
  test('are numbered separately from regions', () => {
    expect(reaper.formatText([POINT, RANGE, POINT])).toBe(
      '#,Name,Start,End,Length,Color\n' +
        'M1,Cough,65.250,,,\n' +
        'R1,Cut,120.000,150.500,30.500,\n' +
        'M2,Cough,65.250,,,\n',
    );
  });

  test('keep milliseconds past 24 hours', () => {
    expect(parseCsv(reaper.formatText([RANGE_PAST_24_HOURS]))).toMatchObject([
      { Start: '90061.007', End: '93661.009', Length: '3600.002' },
    ]);
  });
});

describe('Audition markers', () => {
  test('are tab-separated, with a duration instead of an end', () => {
    expect(audition.formatText([POINT, RANGE])).toBe(
      '\uFEFFName\tStart\tDuration\tTime Format\tType\tDescription\n' +
        'Cough\t1:05.250\t0:00.000\tdecimal\tCue\t\n' +
        'Cut\t2:00.000\t0:30.500\tdecimal\tCue\tRepeat\n',
    );
  });

  test('keep milliseconds past 24 hours', () => {
    expect(parseAuditionMarkers(audition.formatText([RANGE_PAST_24_HOURS]))).toMatchObject([
      { Start: '25:01:01.007', Duration: '1:00:00.002' },
    ]);
  });

  test('have the note and the transcripts on one line as their description', () => {
    const row = createRowFixture({ note: 'One\ttwo\nthree.', memos: [{ transcript: 'Four.' }] });

    expect(parseAuditionMarkers(audition.formatText([row]))).toMatchObject([
      { Description: 'One two three. Four.' },
    ]);
  });
});

describe('WebVTT cues', () => {
  test('are numbered, and a point lasts one second', () => {
    expect(webVtt.formatText([POINT, RANGE])).toBe(
      'WEBVTT\n\n' +
        '1\n00:01:05.250 --> 00:01:06.250\nCough\n\n' +
        '2\n00:02:00.000 --> 00:02:30.500\nCut\n',
    );
  });

  test('last one second for a range trimmed to no length', () => {
    const row = createRowFixture({ startMs: 5000, endMs: 5000 });

    expect(parseCues(webVtt.formatText([row]))).toMatchObject([{ startTime: 5, endTime: 6 }]);
  });

  test('keep milliseconds past 24 hours', () => {
    expect(parseCues(webVtt.formatText([RANGE_PAST_24_HOURS]))).toMatchObject([
      { startTime: 90_061.007, endTime: 93_661.009 },
    ]);
  });
});
