import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Card} from '../../api/cards';
import {
  createFormBase,
  listChangedFields,
  type CardFormValues,
} from '../../domain/cardForm';
import {useFormatter} from '../../i18n/useFormatter';
import {colors} from '../../theme';
import {AppText, Panel} from '../common';
import {ConflictSheet} from '../editor';
import type {CardForm} from './useCardForm';
import {useLevelNames} from './useLevelNames';

type Props = {
  isVisible: boolean;
  /** The version that someone else saved. */
  card: Card;
  form: CardForm;
  onClose: () => void;
};

export function CardConflictSheet({isVisible, card, form, onClose}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const getLevelName = useLevelNames();
  const latest = createFormBase(card);
  const editedFieldNames = listChangedFields(form.base.values, form.values);
  const changedFieldNames = listChangedFields(
    form.base.values,
    latest.values,
  ).filter(name => name !== 'pin' && name !== 'isPinRemoved');

  function formatValues(values: CardFormValues) {
    const {state, validFrom, expiresOn, accessLevelIds} = values;
    return {
      ...values,
      state: t(`cards.states.${state}`),
      validFrom: validFrom ? formatDate(validFrom) : t('cards.validNow'),
      expiresOn: expiresOn ? formatDate(expiresOn) : t('cards.neverExpires'),
      accessLevelIds:
        accessLevelIds.map(getLevelName).join(', ') ||
        t('cards.levels.noLevels'),
    };
  }

  return (
    <ConflictSheet
      isVisible={isVisible}
      title={t('cards.conflict.title')}
      message={t('cards.conflict.message')}
      onClose={onClose}
      onMerge={() => form.mergeWith(card)}
      onDiscard={() => {
        form.restartFrom(latest);
        form.setPhotoChange(undefined);
      }}
    >
      {changedFieldNames.length > 0 && (
        <Panel>
          {changedFieldNames.map(name => (
            <View key={name} accessible>
              <AppText variant="label" color={colors.foregroundSecondary}>
                {t(`cards.fields.${name}`)}
              </AppText>
              <AppText>
                {t('cards.conflict.theirValue', {
                  value: formatValues(latest.values)[name],
                })}
              </AppText>
              {editedFieldNames.includes(name) && (
                <AppText color={colors.statusWarning}>
                  {t('cards.conflict.yourValue', {
                    value: formatValues(form.values)[name],
                  })}
                </AppText>
              )}
            </View>
          ))}
        </Panel>
      )}
    </ConflictSheet>
  );
}
