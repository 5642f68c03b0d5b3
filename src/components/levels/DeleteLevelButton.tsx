import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {AccessLevel} from '../../api/accessLevels';
import {hasErrorCode} from '../../api/apiError';
import {useDeleteLevel} from '../../queries/accessLevelMutations';
import {useIsOnline} from '../../realtime/hooks';
import {useIsPermitted} from '../../session/sessionScope';
import {useToastStore} from '../../stores';
import {
  BottomSheet,
  Button,
  ButtonStack,
  ErrorBanner,
  IconButton,
} from '../common';

type Props = {level: AccessLevel; onDeleted: () => void};

/** One sheet holds the confirmation and the refusal, because iOS cannot present a sheet while another closes. */
export function DeleteLevelButton({level, onDeleted}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canViewCards = useIsPermitted('cards.view');
  const showToast = useToastStore(state => state.showToast);
  const deletion = useDeleteLevel(level.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  const refusedCardCount = hasErrorCode(deletion.error, 'ACCESS_LEVEL_IN_USE')
    ? deletion.error.problem?.cardCount
    : undefined;
  const cardCount = refusedCardCount ?? level.cardCount;

  function deleteLevel() {
    deletion.mutate(undefined, {
      onSuccess() {
        showToast(t('levels.delete.done', {name: level.name}));
        closeSheet();
        onDeleted();
      },
    });
  }

  function openAssignedCards() {
    closeSheet();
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
      {cardCount > 0 ? (
        <BottomSheet
          isVisible={isSheetOpen}
          icon="users"
          tone="warning"
          title={t('levels.delete.inUse', {name: level.name, count: cardCount})}
          message={t('levels.delete.inUseMessage')}
          onClose={closeSheet}
          footer={
            <ButtonStack>
              {canViewCards && (
                <Button
                  label={t('levels.delete.showCards', {count: cardCount})}
                  onPress={openAssignedCards}
                />
              )}
              <Button
                label={t('common.cancel')}
                variant="secondary"
                onPress={closeSheet}
              />
            </ButtonStack>
          }
        />
      ) : (
        <BottomSheet
          isVisible={isSheetOpen}
          icon="trash"
          tone="critical"
          title={t('levels.delete.title', {name: level.name})}
          message={t('levels.delete.message')}
          onClose={closeSheet}
          footer={
            <ButtonStack>
              <Button
                label={t('levels.delete.action')}
                variant="destructive"
                isDisabled={!isOnline}
                isBusy={deletion.isPending}
                onPress={deleteLevel}
              />
              <Button
                label={t('common.cancel')}
                variant="secondary"
                onPress={closeSheet}
              />
            </ButtonStack>
          }
        >
          {deletion.error && <ErrorBanner error={deletion.error} />}
        </BottomSheet>
      )}
    </>
  );
}
