import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useIsPermitted} from '../../session/sessionScope';
import {TextButton} from '../common';

/** Opens the report form with the Summary chosen. */
export function SummaryLink() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    useIsPermitted('reports.request') && (
      <TextButton
        label={t('reports.types.summary')}
        onPress={() => navigate('ReportRequest', {type: 'summary'})}
      />
    )
  );
}
