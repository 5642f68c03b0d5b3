import {useTranslation} from 'react-i18next';
import type {EventType} from '../../api/events';
import {listKeys} from '../../utils/records';
import {
  BottomSheet,
  Button,
  ButtonStack,
  Chip,
  ChipGroup,
  Section,
} from '../common';
import {
  EVENT_CATEGORIES,
  PRESENTATION_BY_EVENT_TYPE,
} from './eventPresentation';

const EVENT_TYPES = listKeys(PRESENTATION_BY_EVENT_TYPE);

type Props = {
  isVisible: boolean;
  types: EventType[] | undefined;
  onChange: (types: EventType[] | undefined) => void;
  onClose: () => void;
};

export function TypeFilterSheet({types = [], onChange, ...sheetProps}: Props) {
  const {t} = useTranslation();

  function toggleType(toggledType: EventType) {
    const nextTypes = EVENT_TYPES.filter(
      type => types.includes(type) !== (type === toggledType),
    );
    onChange(nextTypes.length > 0 ? nextTypes : undefined);
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('events.filters.typeTitle')}
      footer={
        <ButtonStack>
          <Button label={t('common.done')} onPress={sheetProps.onClose} />
          <Button
            label={t('events.filters.anyType')}
            variant="secondary"
            onPress={() => {
              onChange(undefined);
              sheetProps.onClose();
            }}
          />
        </ButtonStack>
      }
    >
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
      ))}
    </BottomSheet>
  );
}
