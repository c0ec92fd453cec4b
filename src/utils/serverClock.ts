/** The Date header has a resolution of one second, and arrives late. Smaller differences are noise. */
const TOLERANCE_MS = 2000;

let offsetMs = 0;

export function synchronizeServerClock(dateHeader: string): void {
  const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) > TOLERANCE_MS) offsetMs = measuredOffsetMs;
}

/** Returns the server's time in milliseconds, so that deadlines hold when the phone's clock is wrong. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}
