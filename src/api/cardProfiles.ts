import type {Card} from './cards';
import type {ApiClient} from './client';
import type {QueryOf, ResultOf, Schemas} from './types';
import type {WriteClient} from './writeClient';

export type CardAccess = Schemas['CardAccess'];

export async function getCardAccess(api: ApiClient, cardId: string) {
  const {data} = await api.get<CardAccess>(`/cards/${cardId}/grants`);
  return data;
}

export async function listDepartments(api: ApiClient) {
  const {data} = await api.get<ResultOf<'listDepartments'>>('/departments');
  return data.items;
}

export async function listUnknownCards(
  api: ApiClient,
  params: QueryOf<'listUnknownCards'>,
) {
  const {data} = await api.get<ResultOf<'listUnknownCards'>>('/unknown-cards', {
    params,
  });
  return data.items;
}

export async function lendSpare(
  api: WriteClient,
  cardId: string,
  loan: Schemas['NewLoan'],
) {
  const {data} = await api.post<Card>(`/cards/${cardId}/loan`, loan);
  return data;
}

export async function endLoan(api: WriteClient, {id, loan}: Card) {
  const {data} = await api.delete<Card>(`/cards/${id}/loan`, {
    params: {number: loan?.number},
  });
  return data;
}
