import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import {getCardholderName} from '../../domain/card';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useCard, useCardSearch} from '../../queries/cards';
import {useIsPermitted} from '../../session/sessionScope';
import {CardList, CardPhoto} from '../cards';
import {
  BottomSheet,
  IconBadge,
  ListRow,
  NoResultsState,
  SearchField,
} from '../common';
import {FixedContent} from '../layout';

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
      <BottomSheet
        isVisible={isPickerOpen}
        title={t('accessCheck.chooseCard')}
        hasOwnList
        onClose={() => setIsPickerOpen(false)}
      >
        <CardPicker
          selectedCardId={cardId}
          onPick={pickedCard => {
            onChange(pickedCard);
            setIsPickerOpen(false);
          }}
        />
      </BottomSheet>
    </>
  );
}

function CardPicker({
  selectedCardId,
  onPick,
}: {
  selectedCardId: string | undefined;
  onPick: (card: Card) => void;
}) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const cardSearch = useCardSearch({search});
  return (
    <>
      <FixedContent>
        <SearchField
          label={t('cards.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </FixedContent>
      <CardList
        cardSearch={cardSearch}
        filterKey={search}
        selectedCardId={selectedCardId}
        noResults={<NoResultsState onClear={() => setSearchText('')} />}
        onPress={onPick}
      />
    </>
  );
}
