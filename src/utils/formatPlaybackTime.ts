/** Formats a playback position: "0:07", "12:30", "1:02:05". */
export function formatPlaybackTime(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(seconds));
  const hourCount = Math.floor(wholeSeconds / 3600);
  const minuteCount = Math.floor(wholeSeconds / 60) % 60;
  const parts = [...(hourCount > 0 ? [hourCount] : []), minuteCount, wholeSeconds % 60];
  return parts.map((part, index) => String(part).padStart(index === 0 ? 1 : 2, '0')).join(':');
}
