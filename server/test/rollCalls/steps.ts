import type supertest from 'supertest';
import {expect} from 'vitest';
import type {NewEvent} from '../../src/events/writer.js';
import type {RollCall} from '../../src/rollCalls/schemas.js';
import {createCard} from '../cards/fixtures.js';
import {createEvent} from '../support/events.js';
import type {TestServer} from '../support/testServer.js';
import {listPeople} from './fixtures.js';

export const ASSEMBLY_POINT_ID = 'd16';
export const POLL_OPTIONS = {timeout: 10_000};

export const getPastTime = (hourCount: number) =>
  new Date(Date.now() - hourCount * 3_600_000);

export function createSteps(server: TestServer, getApi: () => supertest.Agent) {
  /** Defaults to a grant at the server room, an hour ago. */
  function storeSwipe(cardNumber: string, fields?: Partial<NewEvent>) {
    return server.context.events.ingest([
      createEvent({
        type: 'AccessGranted',
        cardNumber,
        time: getPastTime(1),
        ...fields,
      }),
    ]);
  }

  async function createPresentCard(fields?: Partial<NewEvent>) {
    const card = await createCard(getApi());
    await storeSwipe(card.number, fields);
    return card;
  }

  const pollPeople = (rollCall: RollCall) =>
    expect.poll(
      async () => (await listPeople(getApi(), rollCall)).items,
      POLL_OPTIONS,
    );

  return {storeSwipe, createPresentCard, pollPeople};
}
