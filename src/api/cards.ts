import type {ApiClient} from './client';
import type {QueryOf, Schemas} from './types';
import type {WriteClient} from './writeClient';

export type Card = Schemas['Card'];

export type CardListQuery = Omit<QueryOf<'listCards'>, 'isWithoutPhoto'> & {
  isWithoutPhoto?: boolean;
};

export async function listCards(api: ApiClient, params: CardListQuery) {
  const {data} = await api.get<Schemas['CardPage']>('/cards', {params});
  return data;
}

export async function listExpiringCards(api: ApiClient, limit: number) {
  const {data} = await api.get<{items: Card[]}>('/expiring-cards', {
    params: {limit},
  });
  return data.items;
}

export async function getCard(api: ApiClient, cardId: string) {
  const {data} = await api.get<Card>(`/cards/${cardId}`);
  return data;
}

export async function createCard(api: WriteClient, card: Schemas['NewCard']) {
  const {data} = await api.post<Card>('/cards', card);
  return data;
}

export async function updateCard(
  api: WriteClient,
  cardId: string,
  update: Schemas['CardUpdate'],
) {
  const {data} = await api.put<Card>(`/cards/${cardId}`, update);
  return data;
}

export async function replaceCard(
  api: WriteClient,
  cardId: string,
  replacement: Schemas['CardReplacement'],
) {
  const {data} = await api.post<Card>(
    `/cards/${cardId}/replacement`,
    replacement,
  );
  return data;
}

export async function deleteCard(api: WriteClient, cardId: string) {
  await api.delete(`/cards/${cardId}`);
}
