interface TimeParts {
  hours: number;
  minutes: number;
  seconds: number;
  milliseconds: number;
}

/** `hours` never wraps at 24. */
export function splitTime(timeMs: number): TimeParts {
  return {
    hours: Math.floor(timeMs / 3_600_000),
    minutes: Math.floor(timeMs / 60_000) % 60,
    seconds: Math.floor(timeMs / 1000) % 60,
    milliseconds: Math.floor(timeMs) % 1000,
  };
}

export function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** "02:54", or "1:12:40" from one hour. */
export function formatTimestamp(positionMs: number): string {
  const { hours, minutes, seconds } = splitTime(positionMs);
  const minutesAndSeconds = `${padNumber(minutes, 2)}:${padNumber(seconds, 2)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** "0:07", or "1:12:40" from one hour. */
export function formatShortTimestamp(positionMs: number): string {
  return formatTimestamp(positionMs).replace(/^0/, '');
}

/** "22:59.320" */
export function formatPreciseTimestamp(positionMs: number): string {
  return `${formatTimestamp(positionMs)}.${padNumber(splitTime(positionMs).milliseconds, 3)}`;
}

/** "1 h 12 min", "48 min", "3 min 20 s", "40 s" */
export function formatDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitTime(durationMs);
  if (hours > 0) {
    return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  }
  if (minutes > 0) {
    return minutes < 10 && seconds > 0 ? `${minutes} min ${seconds} s` : `${minutes} min`;
  }
  return `${Math.max(seconds, 1)} s`;
}
