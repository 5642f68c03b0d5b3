import {describe, expect, it} from 'vitest';
import type {Actor} from '../../src/authorization/actor.js';
import type {GetMessage} from '../../src/dashboard/publisher.js';
import {groupCountsBatches} from '../../src/realtime/countsBatches.js';

const getCounts: GetMessage = () => ({kind: 'dashboardCounts', counts: {}});
const getSiteCounts: GetMessage = () => ({
  kind: 'siteCounts',
  counts: {sites: []},
});

const createSubscriber = (id: string) => ({id, data: {actor: {} as Actor}});

describe('groupCountsBatches', () => {
  it('gives each socket one batch of the messages that it has not received', () => {
    const earlierSubscriber = createSubscriber('earlier');
    groupCountsBatches([earlierSubscriber], [getCounts]);

    const batches = groupCountsBatches(
      [
        earlierSubscriber,
        createSubscriber('first'),
        createSubscriber('second'),
      ],
      [getCounts, getSiteCounts],
    );

    expect(batches).toMatchObject([
      {socketIds: ['earlier'], messages: [{kind: 'siteCounts'}]},
      {
        socketIds: ['first', 'second'],
        messages: [{kind: 'dashboardCounts'}, {kind: 'siteCounts'}],
      },
    ]);
  });
});
