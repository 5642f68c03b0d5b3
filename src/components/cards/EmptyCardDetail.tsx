import {useTranslation} from 'react-i18next';
import {useCardSearch} from '../../queries/cards';
import {EmptyState} from '../common';

/** Fills the detail pane of the wide layout. */
export function EmptyCardDetail() {
  const {t} = useTranslation();
  if (!useCardSearch({}).cards?.length) {
    return null;
  }
  return (
    <EmptyState
      icon="card"
      tone="neutral"
      {...t('cards.noSelection', {returnObjects: true})}
    />
  );
}
