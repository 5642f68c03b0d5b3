import {describe, expect, it} from 'vitest';
import {createCardDigestRepository} from '../../../src/adapters/uhppote/repository.js';
import {shareTestServer} from '../../support/testServer.js';

const server = shareTestServer();

describe('the card digest repository', () => {
  it('keeps the latest digest of a 32-bit card number', async () => {
    const repository = createCardDigestRepository(server.context.database);
    await repository.saveDigest('first', 0xfffffffe, 'old');

    await repository.saveDigest('first', 0xfffffffe, 'new');

    expect(await repository.listDigests('first')).toEqual(
      new Map([[0xfffffffe, 'new']]),
    );
  });

  it('deletes a digest from one controller only', async () => {
    const repository = createCardDigestRepository(server.context.database);
    await repository.saveDigest('second', 1001, 'digest');
    await repository.saveDigest('third', 1001, 'digest');

    await repository.deleteDigest('second', 1001);

    expect(await repository.listDigests('second')).toHaveLength(0);
    expect(await repository.listDigests('third')).toHaveLength(1);
  });
});
