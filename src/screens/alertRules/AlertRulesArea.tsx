import {useTranslation} from 'react-i18next';
import {RuleList} from '../../components/alertRules';
import {EmptyState, IconButton} from '../../components/common';
import {AreaScreen} from '../../components/layout';
import {useArea} from '../../navigation/areaContext';
import {AreaStack} from '../../navigation/AreaStack';
import {useIsOnline} from '../../session/connectionHooks';

export function AlertRulesArea() {
  const {t} = useTranslation();
  return (
    <AreaStack
      emptyDetail={
        <EmptyState
          icon="bell"
          tone="neutral"
          {...t('alertRules.noSelection', {returnObjects: true})}
        />
      }
    >
      <AreaScreen title={t('alertRules.title')} actions={<AddRuleButton />}>
        <RuleList />
      </AreaScreen>
    </AreaStack>
  );
}

function AddRuleButton() {
  const {t} = useTranslation();
  const {openDetail} = useArea();
  return (
    <IconButton
      icon="add"
      variant="primary"
      label={t('alertRules.newRule')}
      isDisabled={!useIsOnline()}
      onPress={() => openDetail({name: 'AlertRule', params: {}})}
    />
  );
}
