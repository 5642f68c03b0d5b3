import type {ApiClient} from './client';
import type {QueryOf, Schemas} from './types';

export type Card = Schemas['Card'];

export async function listCards(api: ApiClient, params: QueryOf<'listCards'>) {
  return (await api.get<Schemas['CardPage']>('/cards', {params})).data;
}

export async function getCard(api: ApiClient, cardId: string) {
  return (await api.get<Card>(`/cards/${cardId}`)).data;
}

export async function createCard(api: ApiClient, card: Schemas['NewCard']) {
  return (await api.post<Card>('/cards', card)).data;
}

export async function updateCard(
  api: ApiClient,
  cardId: string,
  update: Schemas['CardUpdate'],
) {
  return (await api.put<Card>(`/cards/${cardId}`, update)).data;
}

export async function replaceCard(
  api: ApiClient,
  cardId: string,
  replacement: Schemas['CardReplacement'],
) {
  return (await api.post<Card>(`/cards/${cardId}/replacement`, replacement))
    .data;
}

export async function deleteCard(api: ApiClient, cardId: string) {
  await api.delete(`/cards/${cardId}`);
}
