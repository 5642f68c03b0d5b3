import {useTranslation} from 'react-i18next';
import {MessageLog} from '../../components/alertRules';
import {DetailScreen} from '../../components/layout';
import type {DetailScreenProps} from '../../navigation/routes';

export function AlertLogScreen({route}: DetailScreenProps<'AlertLog'>) {
  const {t} = useTranslation();
  return (
    <DetailScreen title={t('alertRules.log.title')}>
      <MessageLog ruleId={route.params.ruleId} />
    </DetailScreen>
  );
}
