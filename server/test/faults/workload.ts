import {setTimeout as delay} from 'node:timers/promises';
import type supertest from 'supertest';
import {expect, onTestFinished} from 'vitest';
import type {Card} from '../../src/cards/schemas.js';
import type {FakeController} from '../support/uhppote/fakeController.js';

const STEP_INTERVAL_MS = 50;
const FIRST_SWIPE_NUMBER = 900_000;
const FIRST_CARD_NUMBER = 1000;

/** Swipes unknown cards, enrolls cards and suspends every second one, whether or not the server responds. */
export function startWorkload(
  api: supertest.Agent,
  controller: FakeController,
  accessLevelIds: string[],
) {
  const swipedNumbers: string[] = [];
  /** Each card as the server last acknowledged it. */
  const savedCardsById = new Map<string, Card>();
  let attemptCount = 0;
  let isRunning = true;

  function swipeCard() {
    const cardNumber = FIRST_SWIPE_NUMBER + swipedNumbers.length;
    controller.swipeCard(1, cardNumber);
    swipedNumbers.push(String(cardNumber));
  }

  async function editCard() {
    const number = FIRST_CARD_NUMBER + attemptCount++;
    const {body: card} = await api
      .post('/cards')
      .send({
        number: String(number),
        firstName: 'Zoë',
        lastName: 'Okafor',
        accessLevelIds,
      })
      .expect(201);
    savedCardsById.set(card.id, card);
    if (number % 2 === 0) {
      const {body: suspendedCard} = await api
        .put(`/cards/${card.id}`)
        .send({...card, state: 'suspended'})
        .expect(200);
      savedCardsById.set(card.id, suspendedCard);
    }
  }

  async function runEditor() {
    while (isRunning) {
      // The outcome of a failed request is unknown, so nothing is expected of it.
      await editCard().catch(() => {});
      await delay(STEP_INTERVAL_MS);
    }
  }

  const swipeTimer = setInterval(swipeCard, STEP_INTERVAL_MS);
  const editor = runEditor();

  function stopTimers() {
    clearInterval(swipeTimer);
    isRunning = false;
  }
  onTestFinished(stopTimers);

  async function waitForIncrease(getCount: () => number) {
    const expectedCount = getCount() + 5;
    await expect.poll(getCount).toBeGreaterThanOrEqual(expectedCount);
  }

  return {
    swipedNumbers,
    savedCardsById,
    waitForSwipes: () => waitForIncrease(() => swipedNumbers.length),
    waitForSavedCards: () => waitForIncrease(() => savedCardsById.size),
    stop() {
      stopTimers();
      return editor;
    },
  };
}
