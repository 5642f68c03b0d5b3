import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {AccessLevel} from '../../api/accessLevels';
import {hasErrorCode} from '../../api/apiError';
import {useDeleteLevel} from '../../queries/accessLevelMutations';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {useToastStore} from '../../stores';
import {ConfirmationSheet, ErrorBanner, IconButton} from '../common';

type Props = {level: AccessLevel; onDeleted: () => void};

export function DeleteLevelButton({level, onDeleted}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canViewCards = useIsPermitted('cards.view');
  const canAssign = useIsPermitted('levels.assign');
  const showToast = useToastStore(state => state.showToast);
  const deletion = useDeleteLevel(level.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const refusedCardCount = hasErrorCode(deletion.error, 'ACCESS_LEVEL_IN_USE')
    ? deletion.error.problem?.cardCount
    : undefined;
  const cardCount = refusedCardCount ?? level.cardCount;

  function deleteLevel() {
    deletion.mutate(undefined, {
      onSuccess() {
        showToast(t('levels.delete.done', {name: level.name}));
        setIsSheetOpen(false);
        onDeleted();
      },
    });
  }

  function openAssignedCards() {
    setIsSheetOpen(false);
    navigation.navigate('LevelCards', {
      levelId: level.id,
      initialView: 'assigned',
    });
  }

  return (
    <>
      <IconButton
        icon="trash"
        label={t('levels.delete.action')}
        isDisabled={!isOnline}
        onPress={() => {
          Keyboard.dismiss();
          deletion.reset();
          setIsSheetOpen(true);
        }}
      />
      {/* Both branches are one mounted sheet, because iOS cannot present a sheet while another closes. */}
      {cardCount > 0 ? (
        <ConfirmationSheet
          isVisible={isSheetOpen}
          icon="users"
          tone="warning"
          title={t('levels.delete.inUse', {name: level.name, count: cardCount})}
          message={t(
            canViewCards && canAssign
              ? 'levels.delete.removeFirst'
              : 'levels.delete.askToRemove',
          )}
          confirmLabel={t('levels.delete.showCards', {count: cardCount})}
          isConfirmDisabled={!canViewCards}
          onConfirm={openAssignedCards}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : (
        <ConfirmationSheet
          isVisible={isSheetOpen}
          icon="trash"
          title={t('levels.delete.title', {name: level.name})}
          message={t('levels.delete.message')}
          confirmLabel={t('levels.delete.action')}
          isDestructive
          isConfirmDisabled={!isOnline}
          isBusy={deletion.isPending}
          onConfirm={deleteLevel}
          onClose={() => !deletion.isPending && setIsSheetOpen(false)}
        >
          {deletion.error && <ErrorBanner error={deletion.error} />}
        </ConfirmationSheet>
      )}
    </>
  );
}
