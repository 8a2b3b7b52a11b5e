import { clampNumber } from '../../utils/clampNumber';

const POSITION_SAVE_INTERVAL_MS = 5000;
const MINIMUM_JUMP_MS = 1000;

/** Rounds to the millisecond and clamps to the file, whose end a player can slightly overshoot. */
export function clampPosition(positionMs: number, durationMs: number): number {
  return clampNumber(Math.round(positionMs), 0, durationMs);
}

/** A shorter seek, such as the second tap of a double tap on a row, needs no way back. */
export function isJump(originMs: number, targetMs: number): boolean {
  return Math.abs(targetMs - originMs) >= MINIMUM_JUMP_MS;
}

/** Measures the interval in media time, because Android stops JavaScript timers in the background. */
export function isPositionSaveDue(
  positionMs: number,
  savedPositionMs: number,
  rate: number,
): boolean {
  return Math.abs(positionMs - savedPositionMs) / rate >= POSITION_SAVE_INTERVAL_MS;
}
