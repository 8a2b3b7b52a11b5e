import { compileSanitizedHost } from './sanitizedBuilds';

/** Fills the build cache, so that parallel workers do not each compile the server. */
export default async function compileBeforeTests() {
  await compileSanitizedHost();
}
