import {useTranslation} from 'react-i18next';
import type {CardBatch} from '../../api/cardBatches';
import {useAccessLevels} from '../../queries/accessLevels';
import {Chip, ChipGroup, DateTimeField, Field, FieldColumns} from '../common';

type Change = CardBatch['change'];

type Props<Type extends Change['type']> = {
  /** Undefined until the fields describe a change. */
  change: Extract<Change, {type: Type}> | undefined;
  onChange: (change: Change | undefined) => void;
};

export function ExpiryChangeFields({change, onChange}: Props<'setExpiry'>) {
  const {t} = useTranslation();
  const setExpiry = (expiresOn: string | null, expiryTime?: string | null) =>
    onChange({type: 'setExpiry', expiresOn, expiryTime});
  const expiresOn = change?.expiresOn;

  return (
    <>
      <FieldColumns>
        <DateTimeField
          mode="date"
          label={t('cards.fields.expiresOn')}
          placeholder={t(
            expiresOn === null
              ? 'cards.neverExpires'
              : 'cardSelection.chooseDate',
          )}
          value={expiresOn ?? null}
          onChange={date => setExpiry(date, change?.expiryTime)}
        />
        {expiresOn && (
          <DateTimeField
            mode="time"
            label={t('cards.fields.expiryTime')}
            placeholder={t('cardProfile.endOfDay')}
            value={change.expiryTime ?? null}
            onChange={time => setExpiry(expiresOn, time)}
            onClear={() => setExpiry(expiresOn)}
          />
        )}
      </FieldColumns>
      <ChipGroup>
        <Chip
          label={t('cardProfile.validity.unlimited')}
          isSelected={expiresOn === null}
          onPress={() => setExpiry(null)}
        />
      </ChipGroup>
    </>
  );
}

export function LevelChangeFields({change, onChange}: Props<'changeLevels'>) {
  const {t} = useTranslation();
  const levels = (useAccessLevels().data ?? []).filter(
    level => !level.otherSites,
  );

  /** A level leaves the other list when it joins this one. */
  function toggleLevel(
    name: 'addLevelIds' | 'removeLevelIds',
    levelId: string,
  ) {
    const ids = {
      addLevelIds: change?.addLevelIds?.filter(id => id !== levelId) ?? [],
      removeLevelIds:
        change?.removeLevelIds?.filter(id => id !== levelId) ?? [],
    };
    if (!change?.[name]?.includes(levelId)) {
      ids[name].push(levelId);
    }
    const isEmpty = ids.addLevelIds.length + ids.removeLevelIds.length === 0;
    onChange(isEmpty ? undefined : {type: 'changeLevels', ...ids});
  }

  return (['addLevelIds', 'removeLevelIds'] as const).map(name => (
    <Field
      key={name}
      label={t(`cardSelection.${name}`)}
      hint={levels.length === 0 ? t('cards.levels.empty.title') : undefined}
    >
      <ChipGroup>
        {levels.map(level => (
          <Chip
            key={level.id}
            label={level.name}
            accessibilityLabel={`${t(`cardSelection.${name}`)}, ${level.name}`}
            isSelected={change?.[name]?.includes(level.id) ?? false}
            onPress={() => toggleLevel(name, level.id)}
          />
        ))}
      </ChipGroup>
    </Field>
  ));
}
