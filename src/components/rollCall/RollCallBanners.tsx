import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {countMissing} from '../../domain/rollCall';
import {useFormatter} from '../../i18n/useFormatter';
import {useRunningRollCalls} from '../../queries/rollCalls';
import {useIsPermitted} from '../../session/sessionScope';
import {joinDetails} from '../../utils/text';
import {Banner} from '../common';
import {describeMissing, describeTime} from './presentation';

/** One banner for each running roll call, whichever site is selected. */
export function RollCallBanners() {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const {data: running = []} = useRunningRollCalls();

  return (
    useIsPermitted('rollCall.run') &&
    running.map(rollCall => (
      <Banner
        key={rollCall.id}
        icon="users"
        tone={countMissing(rollCall) > 0 ? 'warning' : 'primary'}
        title={joinDetails(t('rollCall.title'), describeMissing(t, rollCall))}
        message={joinDetails(
          rollCall.siteName,
          t('rollCall.startedAt', {
            time: describeTime(formatter, rollCall.startedAt),
          }),
        )}
        onPress={() =>
          navigation.navigate('RollCall', {rollCallId: rollCall.id})
        }
      />
    ))
  );
}
