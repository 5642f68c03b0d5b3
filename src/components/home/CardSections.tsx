import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import type {CardFilter} from '../../domain/card';
import {EXPIRING_DAY_COUNT} from '../../generated/expiringCards';
import {useIsTablet} from '../../hooks/useLayout';
import {useArea} from '../../navigation/areaContext';
import {useOpenArea} from '../../navigation/useOpenArea';
import {useCardSearch} from '../../queries/cards';
import {useExpiringCards} from '../../queries/expiringCards';
import {useIsOnline} from '../../session/connectionHooks';
import {CardRow} from '../cards';
import {
  EmptyPanel,
  ErrorBanner,
  IconBadge,
  ListRow,
  RowGroup,
  Section,
  SkeletonRows,
  TextButton,
} from '../common';
import type {IconName} from '../icons';
import {MAX_HOME_ROW_COUNT} from './homeDoors';

const EXPIRING_FILTER: CardFilter = {expiresWithinDays: EXPIRING_DAY_COUNT};
const WITHOUT_PHOTO_FILTER: CardFilter = {isWithoutPhoto: true};
const UNUSED_DAY_COUNT = 90;
const MAX_TABLET_ROW_COUNT = 7;

const REVIEW_LISTS = [
  {name: 'withoutPhoto', icon: 'cameraOff', filter: WITHOUT_PHOTO_FILTER},
  {name: 'unused', icon: 'history', filter: {unusedForDays: UNUSED_DAY_COUNT}},
  {name: 'suspended', icon: 'pause', filter: {state: 'suspended'}},
] as const satisfies {name: string; icon: IconName; filter: CardFilter}[];

export function ExpiringCards() {
  const {t} = useTranslation();
  const openArea = useOpenArea();
  const isOnline = useIsOnline();
  const rowCount = useIsTablet() ? MAX_TABLET_ROW_COUNT : MAX_HOME_ROW_COUNT;
  // The extra card shows that there are more.
  const {cards, error, refetch} = useExpiringCards(rowCount + 1);

  function renderContent() {
    if (!cards && !isOnline) {
      return <EmptyPanel message={t('home.expiringCards.noneOffline')} />;
    }
    if (!cards) {
      return error ? (
        <ErrorBanner error={error} onRetry={refetch} />
      ) : (
        <SkeletonRows rowCount={2} />
      );
    }
    return cards.length === 0 ? (
      <EmptyPanel
        message={t('home.expiringCards.none', {dayCount: EXPIRING_DAY_COUNT})}
      />
    ) : (
      <CardRows cards={cards.slice(0, rowCount)} />
    );
  }

  return (
    <Section
      title={t('home.expiringCards.title')}
      action={
        (cards?.length ?? 0) > rowCount && (
          <TextButton
            label={t('common.seeAll')}
            onPress={() => openArea('Cards', {filter: EXPIRING_FILTER})}
          />
        )
      }
    >
      {renderContent()}
    </Section>
  );
}

/** The first cards of that review list, for the wide layout. Absent while no such card is known. */
export function CardsWithoutPhoto() {
  const {t} = useTranslation();
  const openArea = useOpenArea();
  const {cards = []} = useCardSearch(WITHOUT_PHOTO_FILTER);
  return (
    cards.length > 0 && (
      <Section
        title={t('home.cardReview.withoutPhoto.title')}
        action={
          <TextButton
            label={t('common.seeAll')}
            onPress={() => openArea('Cards', {filter: WITHOUT_PHOTO_FILTER})}
          />
        }
      >
        <CardRows cards={cards.slice(0, MAX_HOME_ROW_COUNT)} />
      </Section>
    )
  );
}

function CardRows({cards}: {cards: Card[]}) {
  const {openDetail} = useArea();
  return (
    <RowGroup>
      {cards.map(card => (
        <CardRow
          key={card.id}
          card={card}
          onPress={({id}) =>
            openDetail({name: 'CardProfile', params: {cardId: id}})
          }
        />
      ))}
    </RowGroup>
  );
}

/** Opens the card lists that need a regular review. */
export function CardReviewRows() {
  const {t} = useTranslation();
  const openArea = useOpenArea();
  return (
    <Section title={t('home.cardReview.title')}>
      <RowGroup>
        {REVIEW_LISTS.map(({name, icon, filter}) => (
          <ListRow
            key={name}
            leading={<IconBadge icon={icon} />}
            title={t(`home.cardReview.${name}.title`, {
              dayCount: UNUSED_DAY_COUNT,
            })}
            subtitle={t(`home.cardReview.${name}.subtitle`)}
            hasChevron
            onPress={() => openArea('Cards', {filter})}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
