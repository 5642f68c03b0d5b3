import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ImportFooter, ImportStep} from '../../components/cardImport';
import {Button, DiscardGuard, EmptyState} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {useOpenArea} from '../../navigation/useOpenArea';
import {useCardImport} from '../../queries/cardImports';

export function CardImportScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openArea = useOpenArea();
  const flow = useCardImport();
  const {draft, preview, submission} = flow;
  const result = submission.data;
  const canReturnToColumns = !preview.isIdle && !submission.isUnconfirmed;

  if (result) {
    return (
      <DetailScreen
        title={t('cardImport.title')}
        isEditor
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <ScrollContent>
          <EmptyState
            icon="checkCircle"
            tone="secure"
            title={t('cardImport.done.title', {count: result.importedCount})}
            message={t('cardImport.done.message')}
            action={
              result.newRowCount > 0
                ? {
                    label: t('cardImport.done.addPhotos'),
                    icon: 'camera',
                    variant: 'secondary',
                    onPress: () =>
                      openArea('Cards', {filter: {isWithoutPhoto: true}}),
                  }
                : undefined
            }
          />
        </ScrollContent>
      </DetailScreen>
    );
  }
  return (
    <DetailScreen
      title={t('cardImport.title')}
      isEditor
      footer={<ImportFooter flow={flow} />}
    >
      <ImportStep flow={flow} />
      <DiscardGuard
        hasUnsavedChanges={
          canReturnToColumns ||
          (draft?.isEdited === true && !submission.isUnconfirmed)
        }
        onBack={canReturnToColumns ? flow.closePreview : undefined}
      />
    </DetailScreen>
  );
}
