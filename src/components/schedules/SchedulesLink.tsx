import {useTranslation} from 'react-i18next';
import {useSchedules} from '../../queries/accessPoints';
import {IconBadge, ListRow, RowGroup} from '../common';

type Props = {isHighlighted?: boolean; onPress: () => void};

export function SchedulesLink(rowProps: Props) {
  const {t} = useTranslation();
  const count = useSchedules().data?.length;
  return (
    <RowGroup>
      <ListRow
        {...rowProps}
        title={t('schedules.title')}
        subtitle={
          count === undefined ? undefined : t('schedules.count', {count})
        }
        leading={<IconBadge icon="clock" tone="neutral" />}
        hasChevron
      />
    </RowGroup>
  );
}
