import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getAccessPointName} from '../../domain/accessPoint';
import {getCardholderName} from '../../domain/card';
import type {ReportType, ScopeInput} from '../../domain/reportForm';
import {hasScopeField} from '../../generated/reportTypes';
import {useAccessPoints} from '../../queries/accessPoints';
import {useIsPermitted} from '../../session/sessionScope';
import {joinDetails} from '../../utils/text';
import {CardPickerSheet} from '../cards';
import {Chip, ChipGroup} from '../common';
import {TypeFilterSheet} from '../events';
import type {IconName} from '../icons';
import {AccessPointPickerSheet} from '../levels';
import {describeEventTypes} from './presentation';

type ChoiceProps = {value: ScopeInput; onChange: (value: ScopeInput) => void};

/** Limits a report to one door, one cardholder and some event types, as far as its type allows. */
export function ReportScopeField({
  type,
  ...choiceProps
}: ChoiceProps & {type: ReportType}) {
  const canViewCards = useIsPermitted('cards.view');
  const hasAccessPoint = hasScopeField(type, 'doorId');
  // An operator who may not search the cards can still come from a cardholder's events.
  const hasCardholder =
    hasScopeField(type, 'cardId') &&
    (canViewCards || choiceProps.value.cardholder !== undefined);

  return (
    (hasAccessPoint || hasCardholder) && (
      <ChipGroup>
        {hasAccessPoint && <AccessPointScope {...choiceProps} />}
        {hasCardholder && <CardholderScope {...choiceProps} />}
        {hasScopeField(type, 'eventTypes') && (
          <EventTypeScope {...choiceProps} />
        )}
      </ChipGroup>
    )
  );
}

function AccessPointScope({value, onChange}: ChoiceProps) {
  const {t} = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const point = useAccessPoints().data?.find(
    ({id}) => id === value.accessPointId,
  );
  const changeAccessPoint = (accessPointId?: string) =>
    onChange({...value, accessPointId});
  return (
    <>
      <ScopeChip
        icon={point?.type === 'floor' ? 'elevator' : 'door'}
        placeholder={t('reports.scope.allDoors')}
        name={
          point
            ? joinDetails(point.cabName, getAccessPointName(point))
            : value.accessPointId
        }
        onChoose={() => setIsPickerOpen(true)}
        onClear={changeAccessPoint}
      />
      <AccessPointPickerSheet
        isVisible={isPickerOpen}
        selectedId={value.accessPointId}
        onPick={changeAccessPoint}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

function CardholderScope({value, onChange}: ChoiceProps) {
  const {t} = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const changeCardholder = (cardholder?: ScopeInput['cardholder']) =>
    onChange({...value, cardholder});
  return (
    <>
      <ScopeChip
        icon="card"
        placeholder={t('reports.scope.allCardholders')}
        name={value.cardholder?.name}
        onChoose={() => setIsPickerOpen(true)}
        onClear={changeCardholder}
      />
      <CardPickerSheet
        isVisible={isPickerOpen}
        selectedCardId={value.cardholder?.cardId}
        onPick={card =>
          changeCardholder({cardId: card.id, name: getCardholderName(card)})
        }
        onPickDeleted={holder =>
          changeCardholder({
            cardId: holder.cardId,
            name: getCardholderName(holder),
          })
        }
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

function EventTypeScope({value, onChange}: ChoiceProps) {
  const {t} = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const changeEventTypes = (eventTypes?: ScopeInput['eventTypes']) =>
    onChange({...value, eventTypes});
  return (
    <>
      <ScopeChip
        icon="activity"
        placeholder={t('reports.scope.allEventTypes')}
        name={describeEventTypes(t, value.eventTypes)}
        onChoose={() => setIsPickerOpen(true)}
        onClear={changeEventTypes}
      />
      <TypeFilterSheet
        isVisible={isPickerOpen}
        types={value.eventTypes}
        onChange={changeEventTypes}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

type ScopeChipProps = {
  icon: IconName;
  placeholder: string;
  name: string | undefined;
  onChoose: () => void;
  onClear: () => void;
};

function ScopeChip({
  icon,
  placeholder,
  name,
  onChoose,
  onClear,
}: ScopeChipProps) {
  const {t} = useTranslation();
  return name === undefined ? (
    <Chip label={placeholder} trailingIcon="chevronDown" onPress={onChoose} />
  ) : (
    <Chip
      label={name}
      accessibilityLabel={t('common.remove', {name})}
      isSelected
      leadingIcon={icon}
      trailingIcon="close"
      onPress={onClear}
    />
  );
}
