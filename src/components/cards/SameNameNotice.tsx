import {useTranslation} from 'react-i18next';
import {getCardholderName} from '../../domain/card';
import {formatNameList} from '../../i18n/nameList';
import {useCardsWithSameName} from '../../queries/cardProfiles';
import {joinDetails} from '../../utils/text';
import {Banner} from '../common';
import type {CardForm} from './useCardForm';

const MAX_LISTED_CARD_COUNT = 3;

/** A warning only: two people can share a name. */
export function SameNameNotice({
  values,
  base,
}: Pick<CardForm, 'values' | 'base'>) {
  const {t} = useTranslation();
  const cards = useCardsWithSameName(values, base.record);
  if (cards.length === 0) {
    return null;
  }
  const descriptions = cards.map(card =>
    joinDetails(
      t('cards.numberLabel', {number: card.number}),
      card.department,
      card.displayState !== 'active' && t(`cards.states.${card.displayState}`),
    ),
  );
  return (
    <Banner
      tone="warning"
      icon="users"
      title={t('cardProfile.sameName', {name: getCardholderName(values)})}
      message={formatNameList(t, descriptions, MAX_LISTED_CARD_COUNT)}
    />
  );
}
