import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {CardEditor, CardEditorSkeleton} from '../../components/cards';
import {QueryPlaceholder} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import type {DetailScreenProps} from '../../navigation/routes';
import {useCard} from '../../queries/cards';

export function CardEditorScreen({
  route,
  navigation,
}: DetailScreenProps<'CardEditor'>) {
  const {t} = useTranslation();
  const {cardId, number, startsWithCamera = false} = route.params;
  const cardQuery = useCard(cardId);

  if (cardId !== undefined && cardQuery.data === undefined) {
    return (
      <DetailScreen title={t('cards.viewTitle')} isEditor>
        <ScrollContent>
          <QueryPlaceholder
            query={cardQuery}
            skeleton={<CardEditorSkeleton />}
          />
        </ScrollContent>
      </DetailScreen>
    );
  }
  return (
    <CardEditor
      card={cardQuery.data}
      isDeleted={hasErrorCode(cardQuery.error, 'NOT_FOUND')}
      initialNumber={number}
      startsWithCamera={startsWithCamera}
      onCreated={storedCardId => navigation.setParams({cardId: storedCardId})}
    />
  );
}
