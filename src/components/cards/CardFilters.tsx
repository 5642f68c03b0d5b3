import {useTranslation} from 'react-i18next';
import {CARD_STATES, type CardFilter} from '../../domain/card';
import {Chip, ChipRow, SearchField} from '../common';
import {FixedContent} from '../layout';

type Props = {filter: CardFilter; onChange: (filter: CardFilter) => void};

export function CardFilters({filter, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <FixedContent>
      <SearchField
        label={t('cards.search')}
        value={filter.search ?? ''}
        onChangeText={search => onChange({...filter, search})}
      />
      <ChipRow isLastChipSelected={filter.isWithoutPhoto}>
        <Chip
          label={t('common.all')}
          isSelected={!filter.state && !filter.isWithoutPhoto}
          onPress={() => onChange({search: filter.search})}
        />
        {CARD_STATES.map(state => (
          <Chip
            key={state}
            label={t(`cards.states.${state}`)}
            isSelected={state === filter.state}
            onPress={() => onChange({...filter, state})}
          />
        ))}
        <Chip
          label={t('cards.withoutPhoto')}
          leadingIcon="cameraOff"
          isSelected={filter.isWithoutPhoto}
          onPress={() =>
            onChange({
              ...filter,
              isWithoutPhoto: !filter.isWithoutPhoto || undefined,
            })
          }
        />
      </ChipRow>
    </FixedContent>
  );
}
