import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import {getCardholderName, getDisplayState} from '../../domain/card';
import {useFormatter} from '../../i18n/useFormatter';
import {joinDetails} from '../../utils/text';
import {IconButton, ListRow} from '../common';
import {CardPhoto} from './CardPhoto';
import {CardStatePill} from './CardStatePill';

const PHOTO_SIZE = 44;

type Props = {
  card: Card;
  onPress?: (card: Card) => void;
  onTakePhoto?: (card: Card) => void;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  isHighlighted?: boolean;
  isDisabled?: boolean;
};

export const CardRow = memo(
  ({card, onPress, onTakePhoto, isChecked, ...rowProps}: Props) => {
    const {t} = useTranslation();
    const {formatDate, getSiteDate} = useFormatter();
    const name = getCardholderName(card);
    const state = getDisplayState(card, getSiteDate());
    const isCheckbox = isChecked !== undefined;
    const needsAttention = state !== 'active' && state !== 'notYetValid';
    // A row with a control has little room for the state.
    const isStateShown = needsAttention || !(isCheckbox || onTakePhoto);

    return (
      <ListRow
        {...rowProps}
        title={name}
        subtitle={joinDetails(
          card.number,
          state === 'notYetValid' &&
            card.validFrom &&
            t('cards.startsOn', {date: formatDate(card.validFrom)}),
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
        trailing={isStateShown && <CardStatePill state={state} />}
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
      />
    );
  },
);
