import {useTranslation} from 'react-i18next';
import type {AlertMessage} from '../../api/alertRules';
import {useServerTime} from '../../hooks/useServerTime';
import {formatNameList} from '../../i18n/nameList';
import {useFormatter} from '../../i18n/useFormatter';
import {joinDetails} from '../../utils/text';
import {IconBadge, ListRow, StatusPill} from '../common';
import {
  APPEARANCE_BY_STATE,
  getMessageState,
  getMessageTitle,
} from './messagePresentation';

const MAX_SOURCE_COUNT = 2;

type Props = {message: AlertMessage; onPress: (messageId: string) => void};

export function MessageRow({message, onPress}: Props) {
  const {t} = useTranslation();
  const {formatDay, formatTime, getLocalDate} = useFormatter();
  const today = getLocalDate(useServerTime());
  const {createdAt, deliveries, groups} = message;
  const state = getMessageState(message);
  const {icon, tone} = APPEARANCE_BY_STATE[state];
  const cause = deliveries.find(delivery => delivery.cause)?.cause;
  const sourceNames = [...new Set(groups.map(group => group.sourceName))];
  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} />}
      title={getMessageTitle(t, message)}
      subtitle={joinDetails(
        sourceNames.length > 0 &&
          formatNameList(t, sourceNames, MAX_SOURCE_COUNT),
        `${formatDay(getLocalDate(createdAt), today)} ${formatTime(createdAt)}`,
        t('alertRules.log.recipientCount', {count: deliveries.length}),
      )}
      note={cause ? t(`alertRules.causes.${cause}`) : undefined}
      trailing={
        <StatusPill tone={tone} label={t(`alertRules.log.states.${state}`)} />
      }
      onPress={() => onPress(message.id)}
    />
  );
}
