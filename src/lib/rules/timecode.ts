/** Returns `positionSec` as m:ss, rounded down. */
export function formatTimecode(positionSec: number): string {
  const wholeSeconds = Math.floor(positionSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}
