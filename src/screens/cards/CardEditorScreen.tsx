import {CommonActions} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {CardEditor, CardEditorSkeleton} from '../../components/cards';
import {QueryPlaceholder} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {isSameRoute, type DetailScreenProps} from '../../navigation/routes';
import {useCard} from '../../queries/cards';

export function CardEditorScreen({
  route,
  navigation,
}: DetailScreenProps<'CardEditor'>) {
  const {t} = useTranslation();
  const {cardId, number, startsWithCamera = false} = route.params;
  const cardQuery = useCard(cardId);

  function closeProfile() {
    navigation.dispatch(state => {
      const routes = state.routes.filter(
        openRoute =>
          !isSameRoute(openRoute, {name: 'CardProfile', params: {cardId}}),
      );
      return CommonActions.reset({...state, routes, index: routes.length - 1});
    });
  }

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
      onDeleted={closeProfile}
      startsWithCamera={startsWithCamera}
      onCreated={storedCardId => navigation.setParams({cardId: storedCardId})}
    />
  );
}
