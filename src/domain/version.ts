/** Compares by numeric segment, so 6.4 equals 6.04 and 6.10 is newer. Negative when `left` is older. */
export function compareVersions(left: string, right: string): number {
  const leftSegments = parseSegments(left);
  const rightSegments = parseSegments(right);
  for (
    let index = 0;
    index < Math.max(leftSegments.length, rightSegments.length);
    index++
  ) {
    const difference = (leftSegments[index] ?? 0) - (rightSegments[index] ?? 0);
    if (difference !== 0) {
      return difference;
    }
  }
  return 0;
}

function parseSegments(version: string): number[] {
  return version.split('.').map(segment => parseInt(segment, 10) || 0);
}
