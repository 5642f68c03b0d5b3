import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {CardProfile, DeleteCardButton} from '../../components/cardProfile';
import {CardEditorSkeleton} from '../../components/cards';
import {
  EmptyState,
  IconButton,
  QueryPlaceholder,
} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import type {DetailScreenProps} from '../../navigation/routes';
import {useOpenLinkedDetail} from '../../navigation/useOpenLinkedDetail';
import {useCard} from '../../queries/cards';
import {useIsPermitted} from '../../session/sessionScope';

export function CardProfileScreen({
  route,
  navigation,
}: DetailScreenProps<'CardProfile'>) {
  const {t} = useTranslation();
  const {cardId} = route.params;
  const openDetail = useOpenLinkedDetail();
  const canEdit = useIsPermitted('cards.edit');
  const cardQuery = useCard(cardId);
  const isDeleted = hasErrorCode(cardQuery.error, 'NOT_FOUND');
  const card = isDeleted ? undefined : cardQuery.data;

  return (
    <DetailScreen
      title={t('cards.viewTitle')}
      actions={
        cardQuery.data &&
        canEdit && (
          <>
            <DeleteCardButton
              card={cardQuery.data}
              isDisabled={isDeleted}
              onDeleted={navigation.goBack}
            />
            <IconButton
              isDisabled={isDeleted}
              icon="edit"
              label={t('cards.editTitle')}
              onPress={() => openDetail({name: 'CardEditor', params: {cardId}})}
            />
          </>
        )
      }
    >
      <ScrollContent onRefresh={cardQuery.refetch}>
        {card && <CardProfile card={card} />}
        {isDeleted && (
          <EmptyState
            icon="card"
            tone="neutral"
            title={t('audit.deletedTargets.cards')}
          />
        )}
        {!card && !isDeleted && (
          <QueryPlaceholder
            query={cardQuery}
            skeleton={<CardEditorSkeleton />}
          />
        )}
      </ScrollContent>
    </DetailScreen>
  );
}
