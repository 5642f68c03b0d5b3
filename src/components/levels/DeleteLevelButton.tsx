import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {AccessLevel} from '../../api/accessLevels';
import {hasErrorCode} from '../../api/apiError';
import {useDeleteLevel} from '../../queries/accessLevelMutations';
import {useIsPermitted} from '../../session/sessionScope';
import {DeleteButton} from '../editor';

type Props = {level: AccessLevel; isDisabled: boolean; onDeleted: () => void};

export function DeleteLevelButton({level, ...buttonProps}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canViewCards = useIsPermitted('cards.view');
  const canAssign = useIsPermitted('levels.assign');
  const deletion = useDeleteLevel(level.id);

  const {name} = level;
  const refusedCardCount = hasErrorCode(deletion.error, 'ACCESS_LEVEL_IN_USE')
    ? deletion.error.problem?.cardCount
    : undefined;
  const count = refusedCardCount ?? level.cardCount;

  return (
    <DeleteButton
      {...buttonProps}
      deletion={deletion}
      label={t('levels.delete.action')}
      title={t('levels.delete.title', {name})}
      message={t('levels.delete.message')}
      successMessage={t('levels.delete.done', {name})}
      refusal={
        count > 0
          ? {
              icon: 'users',
              tone: 'warning',
              title: t('levels.delete.inUse', {name, count}),
              message: t(
                canViewCards && canAssign
                  ? 'levels.delete.removeFirst'
                  : 'levels.delete.askToRemove',
              ),
              confirmLabel: t('levels.delete.showCards', {count}),
              isConfirmDisabled: !canViewCards,
              onConfirm: () =>
                navigation.navigate('LevelCards', {
                  levelId: level.id,
                  initialView: 'assigned',
                }),
            }
          : undefined
      }
    />
  );
}
