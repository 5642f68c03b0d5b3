import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import type {DeletedCardholder} from '../../api/history';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useCardSearch} from '../../queries/cards';
import {
  BottomSheet,
  NoResultsState,
  SearchField,
  SegmentedControl,
} from '../common';
import {FixedContent} from '../layout';
import {CardList} from './CardList';
import {DeletedCardholderList} from './DeletedCardholderList';

const LIST_NAMES = ['current', 'deleted'] as const;

type PickerProps = {
  selectedCardId: string | undefined;
  onPick: (card: Card) => void;
  /** Adds a list of the deleted cardholders. */
  onPickDeleted?: (cardholder: DeletedCardholder) => void;
};

type Props = PickerProps & {isVisible: boolean; onClose: () => void};

/** A searchable choice of one card. A pick closes the sheet. */
export function CardPickerSheet({
  selectedCardId,
  onPick,
  onPickDeleted,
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
        onPickDeleted={
          onPickDeleted &&
          (cardholder => {
            onPickDeleted(cardholder);
            sheetProps.onClose();
          })
        }
      />
    </BottomSheet>
  );
}

function CardPicker({selectedCardId, onPick, onPickDeleted}: PickerProps) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const cardSearch = useCardSearch({search});
  const [listName, setListName] =
    useState<(typeof LIST_NAMES)[number]>('current');
  const noResults = <NoResultsState onClear={() => setSearchText('')} />;
  return (
    <>
      <FixedContent>
        <SearchField
          label={t('cards.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {onPickDeleted && (
          <SegmentedControl
            label={t('accessHolders.picker.label')}
            options={LIST_NAMES.map(value => ({
              value,
              label: t(`accessHolders.picker.${value}`),
            }))}
            value={listName}
            onChange={setListName}
          />
        )}
      </FixedContent>
      {onPickDeleted && listName === 'deleted' ? (
        <DeletedCardholderList
          search={search}
          selectedCardId={selectedCardId}
          noResults={noResults}
          onPress={onPickDeleted}
        />
      ) : (
        <CardList
          cardSearch={cardSearch}
          filterKey={search}
          selectedCardId={selectedCardId}
          noResults={noResults}
          onPress={onPick}
        />
      )}
    </>
  );
}
