import type {ComponentProps} from 'react';
import {useIsNarrowWindow} from '../../hooks/useLayout';
import {IconBadge} from '../common';

/** The icon of a row whose pill names the same state. It is hidden in a narrow window. */
export function StateBadge(props: ComponentProps<typeof IconBadge>) {
  return !useIsNarrowWindow() && <IconBadge {...props} />;
}
