import {useTranslation} from 'react-i18next';
import {usePermittedAreas} from '../../navigation/areas';
import type {AreaName} from '../../navigation/routes';
import {useOpenArea} from '../../navigation/useOpenArea';
import {useDashboardCounts} from '../../queries/dashboard';
import type {Tone} from '../../theme';
import {IconBadge, ListRow, RowGroup, Section} from '../common';
import {describeEquipmentCounts} from '../equipment';

type Row = {
  name: AreaName;
  subtitle: string | undefined;
  tone?: Tone;
};

/** The administration areas that the operator may open. */
export function ManageRows() {
  const {t} = useTranslation();
  const openArea = useOpenArea();
  const areas = usePermittedAreas();
  // Of all sites, as the areas' screens are.
  const {equipment, operators, audit} = useDashboardCounts().data ?? {};
  const rows: Row[] = [
    {
      name: 'Equipment',
      subtitle: equipment && describeEquipmentCounts(t, equipment),
      tone:
        equipment?.offlineCount || equipment?.faultCount
          ? 'warning'
          : undefined,
    },
    {
      name: 'Operators',
      subtitle:
        operators &&
        t('home.summaries.operators', {count: operators.activeCount}),
    },
    {
      name: 'AlertRules',
      subtitle: t('alertRules.summary'),
    },
    {
      name: 'Audit',
      subtitle: audit && t('home.summaries.audit', {count: audit.todayCount}),
    },
  ];
  const permittedRows = rows.flatMap(row =>
    areas
      .filter(({name}) => name === row.name)
      .map(({icon}) => ({...row, icon})),
  );

  return (
    permittedRows.length > 0 && (
      <Section title={t('home.manage')}>
        <RowGroup>
          {permittedRows.map(({name, subtitle, icon, tone}) => (
            <ListRow
              key={name}
              leading={<IconBadge icon={icon} tone={tone} />}
              title={t(`areas.${name}`)}
              subtitle={subtitle}
              hasChevron
              onPress={() => openArea(name)}
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
