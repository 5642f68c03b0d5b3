import {useTranslation} from 'react-i18next';
import type {EventSelection} from '../../domain/eventSelection';
import {BottomSheet, Button, Chip, ChipGroup} from '../common';
import {EventTypeChips} from './EventTypeChips';

type TypeSelection = EventSelection['types'];

type Props = {
  isVisible: boolean;
  types: TypeSelection;
  onChange: (types: TypeSelection) => void;
  onClose: () => void;
};

export function TypeFilterSheet({types, onChange, ...sheetProps}: Props) {
  const {t} = useTranslation();

  function renderPresetChip(label: string, presetTypes: TypeSelection) {
    return (
      <Chip
        label={label}
        isSelected={types === presetTypes}
        onPress={() => {
          onChange(presetTypes);
          sheetProps.onClose();
        }}
      />
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('events.filters.typeTitle')}
      footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
    >
      <ChipGroup>
        {renderPresetChip(t('events.filters.anyType'), undefined)}
        {renderPresetChip(t('events.filters.allAlarms'), 'alarms')}
      </ChipGroup>
      <EventTypeChips
        types={Array.isArray(types) ? types : []}
        onChange={nextTypes =>
          onChange(nextTypes.length > 0 ? nextTypes : undefined)
        }
      />
    </BottomSheet>
  );
}
