import type {ApiClient} from './client';
import type {QueryOf, Schemas} from './types';

export type Card = Schemas['Card'];

export async function listCards(api: ApiClient, params: QueryOf<'listCards'>) {
  return (await api.get<Schemas['CardPage']>('/cards', {params})).data;
}

export async function getCard(api: ApiClient, cardId: string) {
  return (await api.get<Card>(`/cards/${cardId}`)).data;
}
