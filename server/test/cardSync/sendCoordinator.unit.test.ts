import {expect, it, vi} from 'vitest';
import {createSendCoordinator} from '../../src/cardSync/sendCoordinator.js';

const sendNothing = async () => {};

it.each([
  ['refuses a number', '1001', false],
  ['accepts a number other than the one', '1002', true],
])(
  '%s that another lane sent since the snapshot began',
  async (_name, numberValue, isSent) => {
    const {runWithSnapshot} = createSendCoordinator();

    const result = await runWithSnapshot(async sendIfCurrent => {
      await runWithSnapshot(sendOther => sendOther('1001', sendNothing));
      return sendIfCurrent(numberValue, sendNothing);
    });

    expect(result).toBe(isSent);
  },
);

it('does not send a number while another lane is sending it', async () => {
  const {runWithSnapshot} = createSendCoordinator();
  const send = vi.fn(sendNothing);

  const results = await Promise.all([
    runWithSnapshot(sendIfCurrent => sendIfCurrent('1001', send)),
    runWithSnapshot(sendIfCurrent => sendIfCurrent('1001', send)),
  ]);

  expect(results).toEqual([true, false]);
  expect(send).toHaveBeenCalledOnce();
});
