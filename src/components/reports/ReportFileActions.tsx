import {useTranslation} from 'react-i18next';
import type {ReportFile} from '../../api/reports';
import {useFormatter} from '../../i18n/useFormatter';
import {useExportReportFile} from '../../queries/reports';
import {useIsOnline} from '../../session/connectionHooks';
import {joinDetails} from '../../utils/text';
import {Banner, IconBadge, ListRow, RowGroup, Spinner} from '../common';
import {formatFileSize} from './presentation';

type Props = {jobId: string; file: ReportFile};

export function ReportFileActions({jobId, file}: Props) {
  const {t} = useTranslation();
  const {formatDate, getLocalDate} = useFormatter();
  const fileExport = useExportReportFile(jobId, file);
  const isDisabled = !useIsOnline() || fileExport.isPending;
  const pendingMethod = fileExport.isPending && fileExport.variables;

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('reports.job.save')}
          subtitle={joinDetails(
            formatFileSize(t, file.byteCount),
            t('reports.job.keptUntil', {
              date: formatDate(getLocalDate(file.expiresAt)),
            }),
          )}
          leading={<IconBadge icon="download" size={32} />}
          trailing={pendingMethod === 'saveFile' && <Spinner />}
          isDisabled={isDisabled}
          onPress={() => fileExport.mutate('saveFile')}
        />
        <ListRow
          title={t('reports.job.share')}
          leading={<IconBadge icon="share" size={32} />}
          trailing={pendingMethod === 'shareFile' && <Spinner />}
          isDisabled={isDisabled}
          onPress={() => fileExport.mutate('shareFile')}
        />
      </RowGroup>
      {fileExport.error && (
        <Banner
          tone="critical"
          {...t('reports.job.exportFailed', {returnObjects: true})}
        />
      )}
      {fileExport.data && fileExport.variables === 'saveFile' && (
        <Banner
          tone="secure"
          title={t('reports.job.saved')}
          message={file.name}
        />
      )}
    </>
  );
}
