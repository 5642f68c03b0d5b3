import {compareVersions} from '../../src/domain/version';

describe('compareVersions', () => {
  it.each(['6.04', '6.4', '6.04.0'])('treats %s as equal to 6.04', version => {
    expect(compareVersions(version, '6.04')).toBe(0);
  });

  it.each(['6.03', '6.1', '5.99', '6', 'unknown'])(
    'treats %s as older than 6.04',
    version => {
      expect(compareVersions(version, '6.04')).toBeLessThan(0);
    },
  );

  it.each(['6.10', '10.0', '6.04.1'])(
    'treats %s as newer than 6.04',
    version => {
      expect(compareVersions(version, '6.04')).toBeGreaterThan(0);
    },
  );
});
