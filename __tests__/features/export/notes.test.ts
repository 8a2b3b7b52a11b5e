import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { formatNotes } from '../../../src/features/export/formats/notes';
import { createRowFixture, SYNTAX_TEXT } from '../../../test/export/exportRows';

const markdown = new MarkdownIt({ html: true });
const { escapeHtml } = markdown.utils;

function renderNotes(...rows: Parameters<typeof createRowFixture>[0][]) {
  return markdown.render(formatNotes(rows.map(createRowFixture)));
}

/** Renders `text` as the file title, the title, the note and a transcript. */
function renderInEveryField(text: string) {
  return renderNotes({ fileTitle: text, title: text, note: text, memos: [{ transcript: text }] });
}

function createExpectedHtml(text: string) {
  const html = escapeHtml(text);
  return (
    `<h1>${html}</h1>\n<h2>01:05 · ${html}</h2>\n<p>${html}</p>\n` +
    `<blockquote>\n<p>Voice memo: ${html}</p>\n</blockquote>\n`
  );
}

test('writes a heading with the times of each bookmark, then its note and transcripts', () => {
  const notes = formatNotes([
    createRowFixture(),
    createRowFixture({
      startMs: 120_000,
      endMs: 90_061_007,
      title: 'Q&A',
      note: 'She says 3.5% (not 4).',
      memos: [{ transcript: 'Ask again.' }, { transcriptState: 'pending' }, { transcript: '' }],
    }),
  ]);

  expect(notes).toBe(
    '# Interview\n\n## 01:05\n\n## 02:00 to 25:01:01 · Q&A\n\n' +
      'She says 3.5% (not 4).\n\n> Voice memo: Ask again.\n',
  );
});

test('starts a section for each file, even when two have the same title', () => {
  expect(renderNotes({ audioFileId: 'a' }, { audioFileId: 'b' })).toBe(
    '<h1>Interview</h1>\n<h2>01:05</h2>\n<h1>Interview</h1>\n<h2>01:05</h2>\n',
  );
});

test.each(['\n', '\r\n', '\r', '\u2028'])(
  'keeps the lines and paragraphs that %j makes',
  lineEnd => {
    const note = ['One', 'Two', '', 'Three'].join(lineEnd);

    expect(renderNotes({ note })).toContain('<p>One<br>\nTwo</p>\n<p>Three</p>\n');
  },
);

test.each(['===', '---', '- | -', '    code', '1. first', '> quote', '```'])(
  'keeps %j as text on the second line of a note',
  line => {
    expect(renderNotes({ note: `a | b\n${line}` })).toContain(
      `<p>a | b<br>\n${escapeHtml(line.trim())}</p>`,
    );
  },
);

test.each([
  '# heading #',
  '- item',
  '2024) A year',
  '**bold** _italic_ ~~gone~~ `code`',
  '![image](x.png) [link](x)',
  '[label]: x',
  '<script>alert(1)</script>',
  '<!-- comment',
  '&amp; &#35; C:\\new\\',
  'Müller, "東京" 🎙',
])('keeps %j as text in every field', text => {
  expect(renderInEveryField(text)).toBe(createExpectedHtml(text));
});

test('markdown-it reads any line back as text', () => {
  const lineArbitrary = SYNTAX_TEXT.map(text => text.match(/\S+/g)?.join(' ') ?? 'a');
  const property = fc.property(lineArbitrary, line => {
    expect(renderInEveryField(line)).toBe(createExpectedHtml(line));
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('markdown-it finds only paragraphs and line breaks in any note', () => {
  const property = fc.property(SYNTAX_TEXT, note => {
    const [, noteHtml] = renderNotes({ note }).split('<h2>01:05</h2>');

    expect(noteHtml.replace(/<\/?p>|<br>|\s/g, '')).toBe(escapeHtml(note.replace(/\s/g, '')));
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
