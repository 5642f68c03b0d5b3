import {useTranslation} from 'react-i18next';
import type {EventType} from '../../api/events';
import type {EventSelection} from '../../domain/eventSelection';
import {listKeys} from '../../utils/records';
import {BottomSheet, Button, Chip, ChipGroup, Section} from '../common';
import {
  EVENT_CATEGORIES,
  PRESENTATION_BY_EVENT_TYPE,
} from './eventPresentation';

const EVENT_TYPES = listKeys(PRESENTATION_BY_EVENT_TYPE);

type TypeSelection = EventSelection['types'];

type Props = {
  isVisible: boolean;
  types: TypeSelection;
  onChange: (types: TypeSelection) => void;
  onClose: () => void;
};

export function TypeFilterSheet({types, onChange, ...sheetProps}: Props) {
  const {t} = useTranslation();
  const checkedTypes = Array.isArray(types) ? types : [];

  function toggleType(toggledType: EventType) {
    const nextTypes = EVENT_TYPES.filter(
      type => checkedTypes.includes(type) !== (type === toggledType),
    );
    onChange(nextTypes.length > 0 ? nextTypes : undefined);
  }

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
      {EVENT_CATEGORIES.map(category => (
        <Section key={category} title={t(`events.categories.${category}`)}>
          <ChipGroup>
            {EVENT_TYPES.filter(
              type => PRESENTATION_BY_EVENT_TYPE[type].category === category,
            ).map(type => (
              <Chip
                key={type}
                label={t(`events.types.${type}`)}
                leadingIcon={
                  checkedTypes.includes(type)
                    ? 'check'
                    : PRESENTATION_BY_EVENT_TYPE[type].icon
                }
                isSelected={checkedTypes.includes(type)}
                onPress={() => toggleType(type)}
              />
            ))}
          </ChipGroup>
        </Section>
      ))}
    </BottomSheet>
  );
}
