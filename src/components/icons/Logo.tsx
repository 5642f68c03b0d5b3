import Svg, {Rect} from 'react-native-svg';
import {colors} from '../../theme';

export function Logo({size}: {size: number}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={17} fill={colors.primaryFill} />
      <Rect x={13} y={15} width={38} height={8} rx={2.5} fill={colors.onFill} />
      <Rect
        x={18}
        y={26}
        width={7}
        height={24}
        rx={2}
        fill={colors.onPrimaryContainer}
      />
      <Rect
        x={39}
        y={26}
        width={7}
        height={24}
        rx={2}
        fill={colors.onPrimaryContainer}
      />
    </Svg>
  );
}
