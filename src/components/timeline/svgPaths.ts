import type { Band } from './geometry';

// Each function draws many shapes as one SVG path, so the element count is constant.

// Raises quiet passages, which a linear scale would draw as nearly flat.
const LEVEL_EXPONENT = 0.7;

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Lines to stroke. With round caps, a line of no length is a dot. */
export function buildVerticalLinesPath(xs: readonly number[], top: number, bottom: number): string {
  return xs.map(x => `M${formatPoint(x, top)}V${(bottom + 0.1).toFixed(1)}`).join('');
}

/** Lines to stroke, one per level (0 to 255), `pitch` points apart and centred on `centerY`. */
export function buildBarsPath(
  levels: Uint8Array,
  pitch: number,
  centerY: number,
  maxLength: number,
): string {
  return Array.from(levels, (level, index) => {
    const halfLength = ((level / 255) ** LEVEL_EXPONENT * maxLength) / 2;
    return buildVerticalLinesPath(
      [(index + 0.5) * pitch],
      centerY - halfLength,
      centerY + halfLength,
    );
  }).join('');
}

/** Rounded rectangles to fill. */
export function buildBandsPath(bands: readonly Band[], top: number, bottom: number): string {
  return bands
    .map(({ left, right }) => {
      const radius = Math.min(5, (right - left) / 2, (bottom - top) / 2);
      return [
        `M${formatPoint(left + radius, top)}`,
        `L${formatPoint(right - radius, top)}Q${formatPoint(right, top)} ${formatPoint(right, top + radius)}`,
        `L${formatPoint(right, bottom - radius)}Q${formatPoint(right, bottom)} ${formatPoint(right - radius, bottom)}`,
        `L${formatPoint(left + radius, bottom)}Q${formatPoint(left, bottom)} ${formatPoint(left, bottom - radius)}`,
        `L${formatPoint(left, top + radius)}Q${formatPoint(left, top)} ${formatPoint(left + radius, top)}Z`,
      ].join('');
    })
    .join('');
}
