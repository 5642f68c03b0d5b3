import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import {getCardholderName} from '../../domain/card';
import {useCard} from '../../queries/cards';
import {useIsPermitted} from '../../session/sessionScope';
import {CardPhoto, CardPickerSheet} from '../cards';
import {IconBadge, ListRow} from '../common';

type Props = {
  cardId: string | undefined;
  /** With `cardholderName`, describes the card to an operator who may not read it. */
  cardNumber: string | undefined;
  cardholderName: string | undefined;
  onChange: (card: Card) => void;
};

export function CardChoice({
  cardId,
  cardNumber,
  cardholderName,
  onChange,
}: Props) {
  const {t} = useTranslation();
  const canViewCards = useIsPermitted('cards.view');
  const card = useCard(canViewCards ? cardId : undefined).data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = card ? getCardholderName(card) : cardholderName;
  const number = cardNumber ?? card?.number;

  return (
    <>
      <ListRow
        title={
          name ?? t(cardId ? 'cards.namePlaceholder' : 'accessCheck.chooseCard')
        }
        subtitle={number && t('cards.numberLabel', {number})}
        leading={
          cardId && name ? (
            <CardPhoto
              cardId={cardId}
              photoId={card?.photoId ?? null}
              name={name}
            />
          ) : (
            <IconBadge icon="card" />
          )
        }
        hasChevron={canViewCards}
        onPress={canViewCards ? () => setIsPickerOpen(true) : undefined}
      />
      <CardPickerSheet
        isVisible={isPickerOpen}
        selectedCardId={cardId}
        onPick={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
