/** "3 Engineering" */
export function formatFloorName(floor: {label: string; name: string}): string {
  return `${floor.label} ${floor.name}`;
}
