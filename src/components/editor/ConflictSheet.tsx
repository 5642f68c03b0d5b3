import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, Button, ButtonStack} from '../common';

type Props = PropsWithChildren<{
  isVisible: boolean;
  title: string;
  message: string;
  onMerge: () => void;
  onDiscard: () => void;
  onClose: () => void;
}>;

/** `children` show what another operator changed. Neither choice saves: the operator sees the result in the form first. */
export function ConflictSheet({onMerge, onDiscard, ...sheetProps}: Props) {
  const {t} = useTranslation();

  function resolveConflict(applyChoice: () => void) {
    applyChoice();
    sheetProps.onClose();
  }

  return (
    <BottomSheet
      {...sheetProps}
      icon="users"
      tone="warning"
      hasCloseButton
      footer={
        <ButtonStack>
          <Button
            label={t('common.conflict.merge')}
            onPress={() => resolveConflict(onMerge)}
          />
          <Button
            label={t('common.conflict.discard')}
            variant="destructiveSecondary"
            onPress={() => resolveConflict(onDiscard)}
          />
        </ButtonStack>
      }
    />
  );
}
