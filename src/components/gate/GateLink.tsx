import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useIsPermitted} from '../../session/sessionScope';
import {IconBadge, ListRow, RowGroup} from '../common';

export function GateLink({doorId}: {doorId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    useIsPermitted('events.view') && (
      <RowGroup>
        <ListRow
          leading={<IconBadge icon="faceScan" />}
          title={t('swipes.gate.title')}
          subtitle={t('swipes.gate.description')}
          hasChevron
          onPress={() => navigation.navigate('Gate', {doorId})}
        />
      </RowGroup>
    )
  );
}
