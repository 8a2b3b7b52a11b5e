import { runCommand } from './commands';

/** ktlint finds syntax and formatting errors. It resolves no symbols, so a misspelled API passes. */
export function checkKotlin(): void {
  runCommand('ktlint', ['--relative', 'android/app/src/**/*.kt', 'modules/*/android/src/**/*.kt']);
}
