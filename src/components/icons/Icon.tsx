import {colors} from '../../theme';
import * as glyphs from './glyphs';

export type IconName = keyof typeof glyphs;

type Props = {
  name: IconName;
  size?: number;
  color?: string;
  isFilled?: boolean;
};

/** Decorative: the control or row around it carries the label. */
export function Icon({
  name,
  size = 20,
  color = colors.foregroundSecondary,
  isFilled,
}: Props) {
  const Glyph = glyphs[name];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={color}
      fill={isFilled ? color : 'none'}
      strokeWidth={1.8}
    />
  );
}
