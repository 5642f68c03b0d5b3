import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  ImportFooter,
  ImportGuide,
  ImportPreview,
} from '../../components/cardImport';
import {Button, EmptyState} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {useOpenArea} from '../../navigation/useOpenArea';
import {useCardImport} from '../../queries/cardImports';

export function CardImportScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openArea = useOpenArea();
  const flow = useCardImport();
  const input = flow.preview.variables;
  const result = flow.submission.data;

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
            action={{
              label: t('cardImport.done.addPhotos'),
              icon: 'camera',
              variant: 'secondary',
              onPress: () =>
                openArea('Cards', {filter: {isWithoutPhoto: true}}),
            }}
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
      {input ? (
        <ImportPreview input={input} flow={flow} />
      ) : (
        <ScrollContent>
          <ImportGuide />
        </ScrollContent>
      )}
    </DetailScreen>
  );
}
