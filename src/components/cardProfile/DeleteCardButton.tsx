import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import {getCardholderName} from '../../domain/card';
import {useDeleteCard} from '../../queries/cardMutations';
import {useCardSiteAccess} from '../cards';
import {DeleteButton} from '../editor';

type Props = {card: Card; isDisabled: boolean; onDeleted: () => void};

export function DeleteCardButton({card, ...buttonProps}: Props) {
  const {t} = useTranslation();
  const deletion = useDeleteCard(card.id);
  const siteAccess = useCardSiteAccess(card);
  return (
    siteAccess === 'every' && (
      <DeleteButton
        {...buttonProps}
        deletion={deletion}
        label={t('cards.delete.action')}
        title={t('cards.delete.title', {name: getCardholderName(card)})}
        message={t('cards.delete.message', {number: card.number})}
        successMessage={t(
          card.accessLevelIds.length > 0
            ? 'cards.delete.doneWithAccess'
            : 'cards.delete.done',
        )}
      />
    )
  );
}
