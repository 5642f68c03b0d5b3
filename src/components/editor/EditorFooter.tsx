import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorText, type ErrorText} from '../../i18n/errorText';
import {Banner, Button, TextButton} from '../common';
import type {EditorStatus} from './useRevisionedForm';

type Props = PropsWithChildren<{
  form: EditorStatus;
  conflictTitle: string;
  /** Describes `form.saveError` where the editor has a more specific text. */
  errorText?: ErrorText;
}>;

/** Shows the outcome of the last save above `children`, the save buttons. A conflict replaces them. */
export function EditorFooter({
  form: {conflict, earlierRecord, saveError},
  conflictTitle,
  errorText,
  children,
}: Props) {
  const {t} = useTranslation();

  if (conflict) {
    return (
      <>
        <Banner
          tone="warning"
          title={conflictTitle}
          message={t('common.conflict.hint')}
        />
        <Button
          label={t('common.conflict.review')}
          onPress={() => conflict.setIsSheetOpen(true)}
        />
      </>
    );
  }
  return (
    <>
      {earlierRecord && (
        <Banner
          tone="warning"
          title={t('common.earlierRecord.title', {name: earlierRecord.name})}
          message={t('common.earlierRecord.message')}
          action={
            <TextButton
              label={t('common.earlierRecord.edit')}
              onPress={earlierRecord.editRecord}
            />
          }
        />
      )}
      {saveError && (
        <Banner
          tone="critical"
          {...(errorText ?? getErrorText(t, saveError))}
        />
      )}
      {children}
    </>
  );
}
