import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SecurityEvent} from '../../api/events';
import {useFormatter} from '../../i18n/useFormatter';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {colors} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, Button, Panel} from '../common';

type Props = {event: SecurityEvent; onAdd: () => void};

/** The comments that followed the acknowledgement of `event`. */
export function AlarmComments({event: {comments}, onAdd}: Props) {
  const {t} = useTranslation();
  const {formatTimeAndDate} = useFormatter();
  const isOnline = useIsOnline();
  const canComment = useIsPermitted('events.acknowledge');

  return (
    <>
      {comments && (
        <Panel>
          {comments.map(({time, operatorName, comment}, index) => (
            <View key={index} accessible>
              <AppText variant="label" color={colors.foregroundSecondary}>
                {joinDetails(operatorName, formatTimeAndDate(time))}
              </AppText>
              <AppText>{comment}</AppText>
            </View>
          ))}
        </Panel>
      )}
      {canComment && (
        <Button
          label={t('alarmComments.add')}
          icon="add"
          variant="secondary"
          isDisabled={!isOnline}
          onPress={onAdd}
        />
      )}
    </>
  );
}
