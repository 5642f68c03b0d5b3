import {useTranslation} from 'react-i18next';
import {useOpenArea} from '../../navigation/useOpenArea';
import {useIsPermitted} from '../../session/sessionScope';
import {IconBadge, ListRow, RowGroup, Section} from '../common';

export function ManageRows() {
  const {t} = useTranslation();
  const openArea = useOpenArea();
  return (
    useIsPermitted('operators.edit') && (
      <Section title={t('home.manage')}>
        <RowGroup>
          <ListRow
            leading={<IconBadge icon="users" />}
            title={t('areas.Operators')}
            subtitle={t('operators.summary')}
            hasChevron
            onPress={() => openArea('Operators')}
          />
        </RowGroup>
      </Section>
    )
  );
}
