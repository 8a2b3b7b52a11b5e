/** Replaces each run of white space, tabs and line breaks included, with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\u0085]+/g, ' ').trim();
}

/** One line of at most `maxLength` code points, so that no surrogate pair is split. */
export function truncateToLine(text: string, maxLength: number): string {
  const codePoints = [...collapseWhitespace(text).slice(0, 2 * maxLength + 1)];
  return codePoints.length > maxLength
    ? `${codePoints
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`
    : codePoints.join('');
}
