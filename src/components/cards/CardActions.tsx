import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import {listLostNumbers} from '../../domain/card';
import {useIsPermitted} from '../../session/sessionScope';
import {IconBadge, ListRow, RowGroup, Section} from '../common';
import type {FoundCard} from './CardFoundSheet';
import {useCardSiteAccess} from './useCardSiteAccess';

type Props = {
  card: Card;
  /** Undefined while the card can be neither replaced nor reported found. */
  onReplace: (() => void) | undefined;
  onReportFound: (foundCard: FoundCard) => void;
};

export function CardActions({card, onReplace, onReportFound}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const siteAccess = useCardSiteAccess(card);
  const canEdit = useIsPermitted('cards.edit') && siteAccess === 'every';

  return (
    <Section title={t('cards.actions.title')}>
      <RowGroup>
        <ListRow
          title={t('cards.actions.history')}
          subtitle={t('cards.actions.historyHint')}
          leading={<IconBadge icon="history" />}
          hasChevron
          onPress={() => navigation.navigate('CardHistory', {cardId: card.id})}
        />
        <ListRow
          title={t('cards.actions.accessCheck')}
          subtitle={t('cards.actions.accessCheckHint')}
          leading={<IconBadge icon="searchCheck" />}
          hasChevron
          onPress={() => navigation.navigate('AccessCheck', {cardId: card.id})}
        />
        {canEdit && (
          <ListRow
            title={t('cards.replace.title')}
            subtitle={t('cards.replace.hint')}
            leading={<IconBadge icon="replace" tone="warning" />}
            hasChevron
            isDisabled={!onReplace}
            onPress={() => onReplace?.()}
          />
        )}
        {canEdit &&
          listLostNumbers(card).map(lostNumber => (
            <ListRow
              key={lostNumber.number}
              title={t('cards.found.action')}
              subtitle={t('cards.found.hint', {number: lostNumber.number})}
              leading={<IconBadge icon="card" tone="warning" />}
              hasChevron
              isDisabled={!onReplace}
              onPress={() => onReportFound(lostNumber)}
            />
          ))}
      </RowGroup>
    </Section>
  );
}
