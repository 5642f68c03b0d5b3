// Generated from server/src/sharedRules/floorPlanLimits.ts by "npm run generate". Do not edit.

export const MAX_FLOOR_PLAN_NAME_LENGTH = 50;
export const MAX_FLOOR_PLAN_COUNT_PER_SITE = 50;
export const MAX_FLOOR_PLAN_PIN_COUNT = 2000;
export const MAX_FLOOR_PLAN_UPLOAD_MEGABYTES = 10;
export const MAX_FLOOR_PLAN_UPLOAD_BYTE_COUNT =
  MAX_FLOOR_PLAN_UPLOAD_MEGABYTES * 2 ** 20;
export const MAX_FLOOR_PLAN_UPLOAD_MEGAPIXELS = 50;
