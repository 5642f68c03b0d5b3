import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, Button, ButtonStack} from '../common';
import type {EditorStatus} from './useRevisionedForm';

type Props = PropsWithChildren<{
  form: EditorStatus;
  title: string;
  message: string;
}>;

/** `children` show what another operator changed. Neither choice saves: the operator sees the result in the form first. */
export function ConflictSheet({form: {conflict}, ...sheetProps}: Props) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      isVisible={conflict?.isSheetOpen ?? false}
      icon="users"
      tone="warning"
      hasCloseButton
      onClose={() => conflict?.setIsSheetOpen(false)}
      footer={
        <ButtonStack>
          <Button
            label={t('common.conflict.merge')}
            onPress={() => conflict?.mergeChanges()}
          />
          <Button
            label={t('common.conflict.discard')}
            variant="destructiveSecondary"
            onPress={() => conflict?.discardChanges()}
          />
        </ButtonStack>
      }
    />
  );
}
