import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import {getCardholderName} from '../../domain/card';
import {describeLastUse} from '../../i18n/cardText';
import {useFormatter} from '../../i18n/useFormatter';
import {useIsPermitted} from '../../session/sessionScope';
import {
  EmptyPanel,
  IconBadge,
  ListRow,
  RowGroup,
  Section,
  TextButton,
} from '../common';
import {ShortEventList} from '../events';

const EVENT_COUNT = 3;

/** Without events.view it gives the time of the last use, and no door. */
export function LastSeenSection({card}: {card: Card}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canViewEvents = useIsPermitted('events.view');
  const canViewChanges = useIsPermitted('cards.view');
  const cardId = card.id;

  function openHistory() {
    if (canViewChanges) {
      navigation.navigate('CardHistory', {cardId});
    } else {
      navigation.navigate('EventHistory', {
        title: getCardholderName(card),
        cardId,
      });
    }
  }

  return (
    <Section
      title={t('cardProfile.lastSeen')}
      action={
        (canViewChanges || canViewEvents) && (
          <TextButton
            label={t('cards.actions.history')}
            onPress={openHistory}
          />
        )
      }
    >
      {canViewEvents ? (
        <ShortEventList filter={{cardId}} eventCount={EVENT_COUNT} />
      ) : (
        <LastUse card={card} />
      )}
    </Section>
  );
}

function LastUse({card}: {card: Card}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const text =
    describeLastUse(t, formatter, card) ?? t('events.recent.noneOffline');
  return card.lastUsedAt ? (
    <RowGroup>
      <ListRow
        title={text}
        subtitle={formatter.formatTimeAndDate(card.lastUsedAt)}
        leading={<IconBadge icon="door" tone="neutral" />}
      />
    </RowGroup>
  ) : (
    <EmptyPanel message={text} />
  );
}
