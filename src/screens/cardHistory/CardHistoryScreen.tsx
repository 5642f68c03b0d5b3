import {useTranslation} from 'react-i18next';
import {CardHistory} from '../../components/cardHistory';
import {QueryPlaceholder} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import type {DetailScreenProps} from '../../navigation/routes';
import {useCard} from '../../queries/cards';

export function CardHistoryScreen({route}: DetailScreenProps<'CardHistory'>) {
  const {t} = useTranslation();
  const card = useCard(route.params.cardId);
  return (
    <DetailScreen title={t('cardHistory.title')}>
      {card.data ? (
        <CardHistory card={card.data} />
      ) : (
        <ScrollContent>
          <QueryPlaceholder query={card} />
        </ScrollContent>
      )}
    </DetailScreen>
  );
}
