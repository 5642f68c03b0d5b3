// Generated from server/src/sharedRules/floorName.ts by "npm run generate". Do not edit.

/** "3 Engineering" */
export function formatFloorName(floor: {label: string; name: string}): string {
  return `${floor.label} ${floor.name}`;
}
