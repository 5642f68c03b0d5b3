import {useTranslation} from 'react-i18next';
import type {EventType} from '../../api/events';
import {listKeys} from '../../utils/records';
import {Chip, ChipGroup, Section} from '../common';
import {
  EVENT_CATEGORIES,
  PRESENTATION_BY_EVENT_TYPE,
} from './eventPresentation';

const EVENT_TYPES = listKeys(PRESENTATION_BY_EVENT_TYPE);

type Props = {types: EventType[]; onChange: (types: EventType[]) => void};

/** A choice of any number of event types, by category. */
export function EventTypeChips({types, onChange}: Props) {
  const {t} = useTranslation();

  function toggleType(toggledType: EventType) {
    onChange(
      EVENT_TYPES.filter(
        type => types.includes(type) !== (type === toggledType),
      ),
    );
  }

  return EVENT_CATEGORIES.map(category => (
    <Section key={category} title={t(`events.categories.${category}`)}>
      <ChipGroup>
        {EVENT_TYPES.filter(
          type => PRESENTATION_BY_EVENT_TYPE[type].category === category,
        ).map(type => (
          <Chip
            key={type}
            label={t(`events.types.${type}`)}
            leadingIcon={
              types.includes(type)
                ? 'check'
                : PRESENTATION_BY_EVENT_TYPE[type].icon
            }
            isSelected={types.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </ChipGroup>
    </Section>
  ));
}
