import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RollCallPerson} from '../../api/rollCalls';
import {useIsLargeText, useIsNarrowWindow} from '../../hooks/useLayout';
import {useFormatter} from '../../i18n/useFormatter';
import {colors} from '../../theme';
import {CardPhoto} from '../cards/CardPhoto';
import {Button, IconBadge, IconButton, ListRow} from '../common';
import {describePerson, getPersonName} from './presentation';

type Props = {
  person: RollCallPerson;
  isPending: boolean;
  isDisabled: boolean;
  /** Absent once the roll call has ended. */
  onMark?: (person: RollCallPerson, isSafe: boolean) => void;
  onRemove: (person: RollCallPerson) => void;
};

export const PersonRow = memo(
  ({person, isPending, isDisabled, onMark, onRemove}: Props) => {
    const {t} = useTranslation();
    const formatter = useFormatter();
    const isLargeText = useIsLargeText();
    const isNarrow = useIsNarrowWindow();
    const name = getPersonName(t, person);
    const isSafe = person.status === 'safe';
    const action = isSafe ? 'undo' : 'markSafe';
    const photo = person.name ? (
      <CardPhoto
        cardId={person.cardId ?? person.id}
        photoId={person.photoId ?? null}
        name={name}
      />
    ) : (
      <IconBadge icon="card" tone="neutral" />
    );

    return (
      <ListRow
        leading={!isLargeText && photo}
        title={name}
        subtitle={describePerson(t, formatter, person)}
        subtitleColor={isSafe ? colors.statusSecure : undefined}
        note={
          person.status === 'reentered'
            ? t('rollCall.statuses.reentered')
            : undefined
        }
        action={
          onMark && (
            <View style={isNarrow ? styles.actionColumn : styles.actionRow}>
              {person.addedBy !== undefined && (
                <IconButton
                  icon="trash"
                  variant="plain"
                  label={t('rollCall.remove.person', {name})}
                  isDisabled={isDisabled}
                  onPress={() => onRemove(person)}
                />
              )}
              <Button
                isCompact
                variant="secondary"
                label={t(`rollCall.${action}.label`)}
                accessibilityLabel={t(`rollCall.${action}.person`, {name})}
                isBusy={isPending}
                isDisabled={isDisabled}
                onPress={() => onMark(person, !isSafe)}
              />
            </View>
          )
        }
      />
    );
  },
);

const styles = StyleSheet.create({
  actionRow: {flexDirection: 'row', alignItems: 'center'},
  actionColumn: {flexDirection: 'column-reverse', alignItems: 'center'},
});
