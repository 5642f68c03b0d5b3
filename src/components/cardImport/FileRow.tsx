import {useTranslation} from 'react-i18next';
import type {CardImportFlow} from '../../queries/cardImports';
import {useIsOnline} from '../../session/connectionHooks';
import {IconBadge, ListRow, RowGroup, TextButton} from '../common';

type Props = {name: string; flow: CardImportFlow};

export function FileRow({name, flow}: Props) {
  const {t} = useTranslation();
  const {draft, picker, inspection, preview, submission} = flow;
  const isOnline = useIsOnline();
  const rowCountText =
    draft && t('cardImport.rowCount', {count: draft.rowCount});
  const isChecking = inspection.isPending || preview.isPending;
  return (
    <RowGroup>
      <ListRow
        title={name}
        subtitle={isChecking ? t('cardImport.checking') : rowCountText}
        leading={<IconBadge icon="table" />}
        action={
          draft &&
          (preview.isIdle ? (
            <TextButton
              label={t('cardImport.changeFile')}
              isDisabled={!isOnline || picker.isPending}
              onPress={picker.mutate}
            />
          ) : (
            <TextButton
              label={t('cardImport.editColumns')}
              isDisabled={submission.isUnconfirmed}
              onPress={flow.closePreview}
            />
          ))
        }
      />
    </RowGroup>
  );
}
