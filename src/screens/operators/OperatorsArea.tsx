import {useTranslation} from 'react-i18next';
import {EmptyState, IconButton} from '../../components/common';
import {AreaScreen} from '../../components/layout';
import {OperatorList} from '../../components/operators';
import {useArea} from '../../navigation/areaContext';
import {AreaStack} from '../../navigation/AreaStack';
import {useIsOnline} from '../../session/connectionHooks';

export function OperatorsArea() {
  const {t} = useTranslation();
  return (
    <AreaStack
      emptyDetail={
        <EmptyState
          icon="users"
          tone="neutral"
          {...t('operators.noSelection', {returnObjects: true})}
        />
      }
    >
      <OperatorListScreen />
    </AreaStack>
  );
}

function OperatorListScreen() {
  const {t} = useTranslation();
  const {openDetail} = useArea();
  const isOnline = useIsOnline();
  return (
    <AreaScreen
      title={t('areas.Operators')}
      actions={
        <IconButton
          icon="add"
          variant="primary"
          label={t('operators.add')}
          isDisabled={!isOnline}
          onPress={() => openDetail({name: 'OperatorEditor', params: {}})}
        />
      }
    >
      <OperatorList />
    </AreaScreen>
  );
}
