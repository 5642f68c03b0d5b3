import {useTranslation} from 'react-i18next';
import type {DoorFilter} from '../../domain/doors';
import {EmptyState} from '../common';

type Props = {filter: DoorFilter; onShowAll: () => void};

export function EmptyDoorList({filter, onShowAll}: Props) {
  const {t} = useTranslation();
  const text = t(`doors.empty.${filter}`, {returnObjects: true});
  return filter === 'all' ? (
    <EmptyState icon="door" tone="neutral" {...text} />
  ) : (
    <EmptyState
      icon="checkCircle"
      tone="secure"
      {...text}
      action={{
        label: t('doors.showAll'),
        variant: 'secondary',
        onPress: onShowAll,
      }}
    />
  );
}
