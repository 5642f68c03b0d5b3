import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common';
import {AreaScreen} from '../../components/layout';
import {ReportWorkspace} from '../../components/reports';
import {
  getDefaultReportType,
  listPermittedReportTypes,
} from '../../domain/reportForm';
import {useIsWideLayout} from '../../hooks/useLayout';
import {AreaStack} from '../../navigation/AreaStack';
import {useSession} from '../../session/sessionScope';

const TWO_COLUMN_MAX_WIDTH = 1120;

export function ReportsArea() {
  const {t} = useTranslation();
  const isWide = useIsWideLayout();
  const types = listPermittedReportTypes(useSession().permissions);
  const defaultType = getDefaultReportType(types);
  return (
    <AreaStack>
      <AreaScreen
        title={t('areas.Reports')}
        maxWidth={isWide ? TWO_COLUMN_MAX_WIDTH : undefined}
      >
        {defaultType ? (
          <ReportWorkspace types={types} defaultType={defaultType} />
        ) : (
          <EmptyState
            icon="denied"
            tone="neutral"
            title={t('errors.notPermitted.title')}
            message={t('reports.noPermittedType')}
          />
        )}
      </AreaScreen>
    </AreaStack>
  );
}
