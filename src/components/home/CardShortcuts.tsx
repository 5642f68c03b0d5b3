import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useArea} from '../../navigation/areaContext';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {Button} from '../common';
import {buttonPairStyles} from './buttonPairStyles';

export function CardShortcuts() {
  const {t} = useTranslation();
  const {openDetail} = useArea();
  const isOnline = useIsOnline();
  return (
    useIsPermitted('cards.edit') && (
      <View style={buttonPairStyles.row}>
        <Button
          icon="add"
          label={t('cards.add')}
          isDisabled={!isOnline}
          onPress={() => openDetail({name: 'CardEditor', params: {}})}
          style={buttonPairStyles.button}
        />
        <Button
          variant="secondary"
          icon="upload"
          label={t('cards.import')}
          isDisabled={!isOnline}
          onPress={() => openDetail({name: 'CardImport', params: undefined})}
          style={buttonPairStyles.button}
        />
      </View>
    )
  );
}
