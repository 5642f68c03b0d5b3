import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {RollCallPerson} from '../../api/rollCalls';
import {useIsLargeText} from '../../hooks/useLayout';
import {useFormatter} from '../../i18n/useFormatter';
import {colors} from '../../theme';
import {CardPhoto} from '../cards/CardPhoto';
import {Button, IconBadge, ListRow} from '../common';
import {describePerson, getPersonName} from './presentation';

type Props = {
  person: RollCallPerson;
  isPending: boolean;
  isDisabled: boolean;
  /** Absent once the roll call has ended. */
  onMark?: (person: RollCallPerson, isSafe: boolean) => void;
};

export const PersonRow = memo(
  ({person, isPending, isDisabled, onMark}: Props) => {
    const {t} = useTranslation();
    const formatter = useFormatter();
    const isLargeText = useIsLargeText();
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
            <Button
              isCompact
              variant="secondary"
              label={t(`rollCall.${action}.label`)}
              accessibilityLabel={t(`rollCall.${action}.person`, {name})}
              isBusy={isPending}
              isDisabled={isDisabled}
              onPress={() => onMark(person, !isSafe)}
            />
          )
        }
      />
    );
  },
);
