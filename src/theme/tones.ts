import {colors} from './tokens';

/** The color that carries each meaning. */
export const toneColors = {
  neutral: colors.foregroundTertiary,
  primary: colors.primary,
  secure: colors.statusSecure,
  open: colors.statusOpen,
  warning: colors.statusWarning,
  critical: colors.statusCritical,
} as const;

export type Tone = keyof typeof toneColors;

/** Returns the tone's color as #rrggbbaa. */
export function getToneTint(tone: Tone, opacity = 0.14): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return toneColors[tone] + alpha.padStart(2, '0');
}

/** For text on the tone's tint, where the neutral tone's own color falls below 4.5:1. */
export function getToneTextColor(tone: Tone): string {
  return tone === 'neutral' ? colors.foregroundSecondary : toneColors[tone];
}
