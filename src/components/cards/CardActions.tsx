import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import {useIsOnline} from '../../realtime/hooks';
import {useIsPermitted} from '../../session/sessionScope';
import {IconBadge, ListRow, RowGroup, Section} from '../common';
import {ReplaceCardSheet} from './ReplaceCardSheet';

type Props = {
  card: Card;
  hasConflict: boolean;
  onReplaced: (card: Card) => void;
};

export function CardActions({card, hasConflict, onReplaced}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canEdit = useIsPermitted('cards.edit');
  const [isReplacementOpen, setIsReplacementOpen] = useState(false);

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
            isDisabled={!isOnline || hasConflict}
            onPress={() => setIsReplacementOpen(true)}
          />
        )}
      </RowGroup>
      <ReplaceCardSheet
        isVisible={isReplacementOpen}
        card={card}
        onReplaced={onReplaced}
        onClose={() => setIsReplacementOpen(false)}
      />
    </Section>
  );
}
