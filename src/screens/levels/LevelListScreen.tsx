import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/common';
import {AreaScreen} from '../../components/layout';
import {LevelList} from '../../components/levels';
import {useArea} from '../../navigation/areaContext';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';

type Props = {search: string; onChangeSearch: (search: string) => void};

export function LevelListScreen(searchProps: Props) {
  const {t} = useTranslation();
  const {openDetail} = useArea();
  const isOnline = useIsOnline();
  const canEdit = useIsPermitted('levels.edit');
  const canViewCards = useIsPermitted('cards.view');
  const openNewLevel = () => openDetail({name: 'LevelEditor', params: {}});

  return (
    <AreaScreen
      title={t('levels.title')}
      actions={
        <>
          {canViewCards && (
            <IconButton
              icon="searchCheck"
              label={t('accessCheck.title')}
              isDisabled={!isOnline}
              onPress={() => openDetail({name: 'AccessCheck', params: {}})}
            />
          )}
          {canEdit && (
            <IconButton
              icon="add"
              variant="primary"
              label={t('levels.add')}
              isDisabled={!isOnline}
              onPress={openNewLevel}
            />
          )}
        </>
      }
    >
      <LevelList {...searchProps} onCreate={openNewLevel} />
    </AreaScreen>
  );
}
