import {useTranslation} from 'react-i18next';
import {useDoors} from '../../queries/equipment';
import {IconBadge, ListRow, RowGroup, Section, SkeletonRows} from '../common';

/** Shows a skeleton or the error until the doors have loaded, because missing sections would imply that no door needs attention. */
export function DoorsPlaceholder() {
  const {t} = useTranslation();
  const {data, error, refetch} = useDoors();
  return (
    !data && (
      <Section title={t('areas.Doors')}>
        {error ? (
          <RowGroup>
            <ListRow
              leading={<IconBadge icon="refresh" tone="warning" />}
              {...t('home.doorsUnavailable', {returnObjects: true})}
              onPress={refetch}
            />
          </RowGroup>
        ) : (
          <SkeletonRows rowCount={2} />
        )}
      </Section>
    )
  );
}
