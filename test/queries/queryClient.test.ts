import {
  createQueryClient,
  storeWrittenRecord,
} from '../../src/queries/queryClient';

describe('storeWrittenRecord', () => {
  it.each([
    [3, 'cached'],
    [2, 'written'],
    [1, 'written'],
  ])(
    'with revision 2 over revision %d leaves the %s record',
    (revision, expectedSource) => {
      const queryClient = createQueryClient();
      queryClient.setQueryData(['record'], {revision, source: 'cached'});

      storeWrittenRecord(queryClient, ['record'], {
        revision: 2,
        source: 'written',
      });

      expect(queryClient.getQueryData(['record'])).toMatchObject({
        source: expectedSource,
      });
      queryClient.clear();
    },
  );
});
