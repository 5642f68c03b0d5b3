import {describe, expect, it} from 'vitest';
import {
  INITIAL_FLOOD_STATE,
  planMessages,
  SUMMARY_INTERVAL_MS,
} from '../../src/alerts/dispatch/floodControl.js';
import type {DueGroup} from '../../src/alerts/dispatch/repository.js';
import type {AlertGroup} from '../../src/alerts/schemas.js';
import {buildGroup} from './fixtures.js';

const START_TIME = 1_800_000_000_000;
const NEXT_SECOND = START_TIME + 1000;

function buildDueGroup(
  content?: Partial<AlertGroup>,
  fields?: Partial<DueGroup>,
): DueGroup {
  return {
    ruleId: 'rule',
    step: 'initial',
    isDeferred: false,
    cardId: null,
    eventIds: ['1'],
    content: buildGroup(content),
    ...fields,
  };
}

function planAfter(sentGroups: DueGroup[], group: DueGroup, now = NEXT_SECOND) {
  const {state} = planMessages(INITIAL_FLOOD_STATE, sentGroups, START_TIME);
  return planMessages(state, [group], now);
}

function buildFiveSources(content: Partial<AlertGroup>): DueGroup[] {
  return ['1', '2', '3', '4', '5'].map(sourceId =>
    buildDueGroup({...content, sourceId}),
  );
}

describe('flood control', () => {
  it('defers a repeat until one interval after the first message', () => {
    const plan = planAfter([buildDueGroup()], buildDueGroup());

    expect(plan.deferredGroups).toHaveLength(1);
    expect(plan.state.summaryTime).toBe(START_TIME + SUMMARY_INTERVAL_MS);
  });

  it.each([
    ['another type', buildDueGroup({type: 'FireAlarm'})],
    ['another source', buildDueGroup({sourceId: 'd11'})],
    ['another cardholder', buildDueGroup({}, {cardId: 'card'})],
  ])('sends %s at once', (_name, group) => {
    expect(planAfter([buildDueGroup()], group).immediateGroups).toEqual([
      group,
    ]);
  });

  it('sends a live alarm at once after a backlog of the same', () => {
    const plan = planAfter([buildDueGroup({isLate: true})], buildDueGroup());

    expect(plan.immediateGroups).toHaveLength(1);
  });

  it.each([
    ['a quiet interval', START_TIME + SUMMARY_INTERVAL_MS],
    ['the clock has stepped back', START_TIME - 1],
  ])('sends a repeat at once after %s', (_name, now) => {
    const plan = planAfter([buildDueGroup()], buildDueGroup(), now);

    expect(plan.immediateGroups).toHaveLength(1);
  });

  it('defers the sixth source of a high alarm', () => {
    const offline = {type: 'ControllerOffline', priority: 2} as const;

    const plan = planAfter(buildFiveSources(offline), buildDueGroup(offline));

    expect(plan.deferredGroups).toHaveLength(1);
  });

  it('sends the sixth source of a critical alarm at once', () => {
    const plan = planAfter(buildFiveSources({}), buildDueGroup());

    expect(plan.immediateGroups).toHaveLength(1);
  });

  it('defers a repeat after a summary to the next summary', () => {
    const plan = planAfter(
      [buildDueGroup({}, {isDeferred: true})],
      buildDueGroup(),
    );

    expect(plan.deferredGroups).toHaveLength(1);
    expect(plan.state.summaryTime).toBe(START_TIME + SUMMARY_INTERVAL_MS);
  });
});
