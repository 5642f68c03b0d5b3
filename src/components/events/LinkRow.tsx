import type {ReactNode} from 'react';
import {IconBadge, ListRow} from '../common';
import type {IconName} from '../icons';

type Props = {
  icon: IconName;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  onPress?: () => void;
};

/** A row of the event detail, which looks like a link only with `onPress`. */
export function LinkRow({icon, onPress, ...rowProps}: Props) {
  return (
    <ListRow
      {...rowProps}
      leading={<IconBadge icon={icon} tone={onPress ? 'primary' : 'neutral'} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
