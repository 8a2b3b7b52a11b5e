import fc from 'fast-check';
import { editBookmark } from '../../../src/features/bookmarks/thunks';
import { openAudioFile } from '../../../src/features/playback/loadThunks';
import { findMatchSpans } from '../../../src/features/search/matchSpans';
import { parseSearchTerms } from '../../../src/features/search/model';
import { findBookmarks } from '../../../test/export/storeActions';
import { createAudioFileFixture, createBookmarkFixture } from '../../../test/factories';
import { launchWithLibrary, type TestApp } from '../../../test/launchApp';

const AUDIO_FILE = createAudioFileFixture();
const BOOKMARK = createBookmarkFixture(AUDIO_FILE);

// One app serves every case, because each case replaces the only note in it.
let app: TestApp;

beforeAll(async () => {
  app = await launchWithLibrary({ audioFiles: [AUDIO_FILE], bookmarks: [BOOKMARK] });
  await app.dispatch(openAudioFile(AUDIO_FILE.id));
});

async function isNoteFound(query: string, note: string) {
  await app.dispatch(editBookmark(BOOKMARK.id, { note }));
  return (await findBookmarks(app, query)).length === 1;
}

describe('words', () => {
  test.each([
    ['b', 'The budget'],
    ['budg', 'The budget'],
    ['vote  bud', 'Budget goes to a vote'],
    ['BUDGET', 'budget'],
    ['cafe', 'Café'],
    ['café', 'cafe'],
    ['café', 'Cafe\u0301'],
    ['strasse', 'Straße'],
    ['lodz', 'Łódź'],
    ['istanbul', 'İSTANBUL'],
    ['ΟΔΟΣ', 'οδόστρωμα'],
    ['бюджет', 'БЮДЖЕТ'],
    ['محمد', 'مُحَمَّد'],
    ['final', 'ﬁnal'],
    ['budget', 'bud\u00ADget'],
    ['预算', '市议会的预算案'],
    ['算', '市议会的预算案'],
    ['予算', '来年の予算について'],
    ['インタビュー', '市長インタビューの録音'],
    ['ガイド', 'ｶﾞｲﾄﾞ'],
    ['nhk', '今日ＮＨＫで放送'],
    ['예산', '내년 예산은'],
  ])('%j finds %j', async (query, note) => {
    expect(await isNoteFound(query, note)).toBe(true);
  });

  test.each([
    ['udget', 'The budget'],
    ['budget vote', 'The budget'],
    ['京都', '東京の都'],
    ['カイ', 'ガイド'],
    ['', 'The budget'],
    ['\u200B', 'The budget'],
  ])('%j does not find %j', async (query, note) => {
    expect(await isNoteFound(query, note)).toBe(false);
  });
});

describe('punctuation', () => {
  test.each([
    ['"four million"', 'She says four million'],
    ['“four mil', 'She says four million'],
    ['four million', 'She says “four million”'],
    ['budget.', 'The budget passes'],
    ['¿(budget)?', 'The budget passes'],
    ['budget - vote', 'The budget vote'],
    ['「予算」。', '来年の予算について'],
    ['follow-', 'A follow-up'],
    ['follow-up', 'Please follow up'],
    ['follow up', 'A follow-up'],
    ['email', 'Her e-mail'],
    ['e-mail', 'Her email'],
    ["don't", 'Don’t use'],
    ['don’t', "Don't use"],
    ['dont', 'Don’t use'],
    ['obrien', "Ask O'Brien"],
    ['brien', "Ask O'Brien"],
    ['mayor', 'The mayor’s office'],
    ['etat', "L'État"],
    ['US', 'The U.S. envoy'],
    ['U.S.', 'The US envoy'],
    ['?', 'Source???'],
    ['???', 'Source???'],
  ])('%j finds %j', async (query, note) => {
    expect(await isNoteFound(query, note)).toBe(true);
  });

  test.each([
    ['follow-up', 'Up next: follow the money'],
    ['U.S.', 'As usual'],
    ['???', 'Source?'],
  ])('%j does not find %j', async (query, note) => {
    expect(await isNoteFound(query, note)).toBe(false);
  });
});

describe('numbers and symbols', () => {
  test.each([
    ['4000', 'About 4,000 homes'],
    ['4,000', 'About 4000 homes'],
    ['4,0', 'About 4,000 homes'],
    ['1200000', '1.200.000 Euro'],
    ['3.5', 'Up 3.5%.'],
    ['50', 'Up 50%'],
    ['50%', 'Up 50 %'],
    ['$4', 'Costs $4m'],
    ['10:30', 'At 10:30.'],
    ['covid19', 'COVID-19'],
    ['q&a', 'The Q&A'],
    ['#todo', 'Check #todo'],
    ['jo@example.org', 'Mail jo@example.org.'],
    ['👍', 'Great👍🏽'],
    ['❤', '❤️'],
  ])('%j finds %j', async (query, note) => {
    expect(await isNoteFound(query, note)).toBe(true);
  });

  test.each([
    ['35', 'Up 3.5%'],
    ['3.5', 'Aged 35'],
    ['100200', 'Pages 100-200'],
    ['50%', 'About 500 homes'],
    ['$4', '4 homes'],
    ['#todo', 'My todo list'],
  ])('%j does not find %j', async (query, note) => {
    expect(await isNoteFound(query, note)).toBe(false);
  });
});

describe('SQL and FTS5 syntax', () => {
  test.each([
    ['"', 'She said “no”'],
    ['%', 'Up 5%'],
    ['*', 'Important *'],
    ['-', '- remove cough'],
    ['AND', 'Salt and pepper'],
    ['NOT guilty', 'Pleads not guilty'],
    ['budget -cuts', 'Budget cuts'],
    ['NEAR(a b)', 'Near a bridge'],
  ])('%j is text that finds %j', async (query, note) => {
    expect(await isNoteFound(query, note)).toBe(true);
  });

  test.each([
    ...['"', '%', '*', '-', '_', 'b%t', 'b*t', 'b_dget'],
    ...['budget AND vote', 'budget OR tax', 'budget NOT tax', 'search_text:budget', "' OR 1=1 --"],
  ])('%j is not an operator', async query => {
    expect(await isNoteFound(query, 'The budget vote')).toBe(false);
  });
});

describe('any input', () => {
  const SYNTAX_UNIT = fc.constantFrom(...'"\'*%-+^:(){},.\\ \0a1é東', '\ud83c', ' OR ', 'NEAR');

  test('no query fails', async () => {
    const unit = fc.oneof(SYNTAX_UNIT, fc.string({ unit: 'binary', maxLength: 1 }));
    const property = fc.asyncProperty(fc.string({ unit }), async query => {
      await expect(findBookmarks(app, query)).resolves.toBeInstanceOf(Array);
    });

    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('a pasted note of a thousand words finds itself', async () => {
    const note = Array.from({ length: 1000 }, (_, index) => `word-${index}`).join(' ');

    expect(await isNoteFound(note, note)).toBe(true);
  });

  test('any stored word is found', async () => {
    const wordArbitrary = fc
      .string({ unit: fc.oneof(SYNTAX_UNIT, fc.string({ unit: 'grapheme', maxLength: 2 })) })
      .filter(word => /[\p{L}\p{N}]/u.test(word));
    const property = fc.asyncProperty(wordArbitrary, async word => {
      expect(await isNoteFound(word, `Before ${word}, after`)).toBe(true);
    });

    await fc.assert(property, { seed: 1, numRuns: 200 });
  });

  test('any note that is found has a highlight', async () => {
    const unit = fc.constantFrom(...'aÉß1東%"’-., ', '000');
    const textArbitrary = fc.string({ unit, minLength: 8 });
    const queryArbitrary = fc.string({ unit, minLength: 1, maxLength: 2 });
    const property = fc.asyncProperty(queryArbitrary, textArbitrary, async (query, note) => {
      fc.pre(await isNoteFound(query, note));

      expect(findMatchSpans(note, parseSearchTerms(query))).not.toEqual([]);
    });

    await fc.assert(property, { seed: 1 });
  });
});
