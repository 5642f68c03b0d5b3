import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import {getCardholderName, isExpiringWithin} from '../../domain/card';
import {EXPIRING_DAY_COUNT} from '../../generated/expiringCards';
import {getDisplayState} from '../../generated/validityPeriod';
import {
  describeExpiry,
  describeLastUse,
  formatDateWithTime,
} from '../../i18n/cardText';
import {useFormatter} from '../../i18n/useFormatter';
import {colors} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, IconButton, ListRow, StatusPill} from '../common';
import {CardPhoto} from './CardPhoto';
import {CardStatePill} from './CardStatePill';

const PHOTO_SIZE = 44;

type Props = {
  card: Card;
  onPress?: (card: Card) => void;
  onLongPress?: (card: Card) => void;
  onTakePhoto?: (card: Card) => void;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  isHighlighted?: boolean;
  isDisabled?: boolean;
};

export const CardRow = memo(
  ({
    card,
    onPress,
    onLongPress,
    onTakePhoto,
    isChecked,
    ...rowProps
  }: Props) => {
    const {t} = useTranslation();
    const formatter = useFormatter();
    const now = formatter.getLocalMinute();
    const name = getCardholderName(card);
    const state = getDisplayState(card, now);
    const isCheckbox = isChecked !== undefined;
    // A row with a control has little room for the state.
    const hasControl = isCheckbox || onTakePhoto !== undefined;

    function renderStatus() {
      if (state !== 'active') {
        return (
          !(state === 'notYetValid' && hasControl) && (
            <CardStatePill state={state} />
          )
        );
      }
      if (card.loan) {
        return <StatusPill tone="open" label={t('cardProfile.loan.pill')} />;
      }
      if (card.expiresOn && isExpiringWithin(card, EXPIRING_DAY_COUNT, now)) {
        return (
          <StatusPill
            tone="warning"
            label={describeExpiry(t, formatter, card.expiresOn)}
          />
        );
      }
      return (
        !hasControl && (
          <AppText variant="secondary" color={colors.foregroundTertiary}>
            {t('cards.states.active')}
          </AppText>
        )
      );
    }

    return (
      <ListRow
        {...rowProps}
        title={name}
        subtitle={joinDetails(
          card.number,
          state === 'notYetValid' && card.validFrom
            ? t('cards.startsOn', {
                date: formatDateWithTime(
                  formatter,
                  card.validFrom,
                  card.validFromTime,
                ),
              })
            : describeLastUse(t, formatter, card),
          card.syncStatus !== 'synced' &&
            t(`cards.sync.${card.syncStatus}.title`),
        )}
        leading={
          <CardPhoto
            cardId={card.id}
            photoId={card.photoId}
            name={name}
            size={PHOTO_SIZE}
          />
        }
        trailing={renderStatus()}
        action={
          onTakePhoto && (
            <IconButton
              icon="camera"
              variant="selected"
              label={t('photo.takeOf', {name})}
              onPress={() => onTakePhoto(card)}
            />
          )
        }
        toggle={isCheckbox ? {role: 'checkbox', isChecked} : undefined}
        onPress={onPress && (() => onPress(card))}
        onLongPress={onLongPress && (() => onLongPress(card))}
      />
    );
  },
);
