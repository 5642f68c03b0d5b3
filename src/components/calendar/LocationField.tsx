import {useState} from 'react';
import {matchesSearch} from '../../utils/text';
import {BottomSheet, ListRow} from '../common';
import {SearchableList} from '../layout';
import {ChoiceField} from './ChoiceField';

type Props = {
  label: string;
  placeholder: string;
  searchLabel: string;
  options: {code: string; name: string}[];
  value: string | undefined;
  isDisabled: boolean;
  onChange: (code: string) => void;
};

/** A searchable choice of one country or region. */
export function LocationField({
  searchLabel,
  options,
  value,
  onChange,
  ...fieldProps
}: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [search, setSearch] = useState('');
  const items = options
    .filter(({name}) => matchesSearch(name, search))
    .map(option => ({...option, id: `code ${option.code}`}));

  return (
    <>
      <ChoiceField
        {...fieldProps}
        valueText={options.find(({code}) => code === value)?.name ?? ''}
        onPress={() => {
          setSearch('');
          setIsSheetOpen(true);
        }}
      />
      <BottomSheet
        isVisible={isSheetOpen}
        title={fieldProps.label}
        hasOwnList
        onClose={() => setIsSheetOpen(false)}
      >
        <SearchableList
          searchLabel={searchLabel}
          search={search}
          onChangeSearch={setSearch}
          sections={[{key: 'options', items}]}
          renderRow={({code, name}) => (
            <ListRow
              title={name}
              toggle={{role: 'radio', isChecked: code === value}}
              onPress={() => {
                onChange(code);
                setIsSheetOpen(false);
              }}
            />
          )}
        />
      </BottomSheet>
    </>
  );
}
