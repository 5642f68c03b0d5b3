import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RollCall} from '../../api/rollCalls';
import type {Schemas} from '../../api/types';
import {useExportRollCall} from '../../queries/rollCallMutations';
import type {FileExporter} from '../../services/fileExporter';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {
  BottomSheet,
  Button,
  ButtonStack,
  IconButton,
  SegmentedControl,
  Spinner,
} from '../common';

const FORMAT_OPTIONS: {value: Schemas['ReportFormat']; label: string}[] = [
  {value: 'pdf', label: 'PDF'},
  {value: 'xlsx', label: 'Excel'},
  {value: 'csv', label: 'CSV'},
];

export function ExportButton({rollCall}: {rollCall: RollCall}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToastStore(state => state.showToast);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [format, setFormat] = useState<Schemas['ReportFormat']>('pdf');
  const chosenMethodRef = useRef<keyof FileExporter>(undefined);
  const fileExport = useExportRollCall(rollCall);

  function chooseMethod(method: keyof FileExporter) {
    chosenMethodRef.current = method;
    setIsSheetVisible(false);
  }

  /** iOS cannot present the system's dialog before the sheet has closed. */
  function exportFile() {
    const method = chosenMethodRef.current;
    chosenMethodRef.current = undefined;
    if (method) {
      fileExport.mutate(
        {method, format},
        {
          onSuccess(isDone) {
            if (isDone && method === 'saveFile') {
              showToast(t('rollCall.export.saved'), 'secure');
            }
          },
          onError: () => showToast(t('rollCall.export.failed'), 'critical'),
        },
      );
    }
  }

  return (
    <>
      {fileExport.isPending ? (
        <Spinner />
      ) : (
        <IconButton
          icon="share"
          label={t('rollCall.export.title')}
          isDisabled={!isOnline}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onHidden={exportFile}
        title={t('rollCall.export.title')}
        message={t('rollCall.export.message')}
        footer={
          <ButtonStack>
            <Button
              icon="share"
              label={t('rollCall.export.share')}
              onPress={() => chooseMethod('shareFile')}
            />
            <Button
              variant="secondary"
              icon="download"
              label={t('rollCall.export.save')}
              onPress={() => chooseMethod('saveFile')}
            />
          </ButtonStack>
        }
      >
        <SegmentedControl
          label={t('rollCall.export.format')}
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
        />
      </BottomSheet>
    </>
  );
}
