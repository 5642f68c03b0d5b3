import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useCardSearch} from '../../queries/cards';
import {BottomSheet, NoResultsState, SearchField} from '../common';
import {FixedContent} from '../layout';
import {CardList} from './CardList';

type PickerProps = {
  selectedCardId: string | undefined;
  onPick: (card: Card) => void;
};

type Props = PickerProps & {isVisible: boolean; onClose: () => void};

/** A searchable choice of one card. A pick closes the sheet. */
export function CardPickerSheet({
  selectedCardId,
  onPick,
  ...sheetProps
}: Props) {
  const {t} = useTranslation();
  return (
    <BottomSheet {...sheetProps} title={t('accessCheck.chooseCard')} hasOwnList>
      <CardPicker
        selectedCardId={selectedCardId}
        onPick={card => {
          onPick(card);
          sheetProps.onClose();
        }}
      />
    </BottomSheet>
  );
}

function CardPicker({selectedCardId, onPick}: PickerProps) {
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
