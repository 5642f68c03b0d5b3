import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useAccessLevels} from '../../queries/accessLevels';
import {useIsPermitted} from '../../session/sessionScope';
import {toggleItem} from '../../utils/lists';
import {AppText, Chip, ChipGroup, Field} from '../common';
import {LevelPickerSheet} from './LevelPickerSheet';
import {useLevelNames} from './useLevelNames';

type Props = {
  label: string;
  levelIds: string[];
  error?: string;
  isReadOnly: boolean;
  onChange: (levelIds: string[]) => void;
};

export function LevelField({
  label,
  levelIds,
  error,
  isReadOnly,
  onChange,
}: Props) {
  const {t} = useTranslation();
  const getLevelName = useLevelNames();
  const canAssign = useIsPermitted('levels.assign');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const sortedLevelIds = [...levelIds].sort((first, second) =>
    getLevelName(first).localeCompare(getLevelName(second)),
  );
  const emptyHint = levelIds.length === 0 ? t('cards.levels.none') : undefined;
  const levels = useAccessLevels().data;
  const isFixed = (levelId: string) =>
    levels?.some(({id, otherSites}) => id === levelId && otherSites);

  function toggleLevel(levelId: string) {
    onChange(toggleItem(levelIds, levelId));
  }

  if (isReadOnly || !canAssign) {
    return (
      <Field
        label={label}
        error={error}
        hint={isReadOnly ? emptyHint : t('cards.levels.notPermitted')}
      >
        <AppText>
          {sortedLevelIds.map(getLevelName).join(', ') ||
            t('cards.levels.noLevels')}
        </AppText>
      </Field>
    );
  }
  return (
    <>
      <Field
        label={label}
        error={error}
        hint={levelIds.some(isFixed) ? t('siteAccess.fixedLevels') : emptyHint}
      >
        <ChipGroup>
          {sortedLevelIds.map(levelId =>
            isFixed(levelId) ? (
              <Chip
                key={levelId}
                label={getLevelName(levelId)}
                trailingIcon="lock"
              />
            ) : (
              <Chip
                key={levelId}
                label={getLevelName(levelId)}
                accessibilityLabel={t('common.remove', {
                  name: getLevelName(levelId),
                })}
                trailingIcon="close"
                isSelected
                onPress={() => toggleLevel(levelId)}
              />
            ),
          )}
          <Chip
            label={t('cards.levels.add')}
            accessibilityLabel={t('cards.levels.addLabel')}
            leadingIcon="add"
            onPress={() => {
              Keyboard.dismiss();
              setIsPickerOpen(true);
            }}
          />
        </ChipGroup>
      </Field>
      <LevelPickerSheet
        isVisible={isPickerOpen}
        levelIds={levelIds}
        onToggle={toggleLevel}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
