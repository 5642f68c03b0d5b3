import {Platform} from 'react-native';
import {
  consumeSystemActivityLaunch,
  runSystemActivity,
  systemActivity,
} from '../../src/native/systemActivity';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', true],
  ['ios', false],
] as const)(
  'on %s, reports an open activity: %s',
  async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    const isLaunchReported = await runSystemActivity(async () =>
      consumeSystemActivityLaunch(),
    );

    expect(isLaunchReported).toBe(expected);
  },
);

it('reports a launch only once', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const results = await runSystemActivity(async () => [
    consumeSystemActivityLaunch(),
    consumeSystemActivityLaunch(),
  ]);

  expect(results).toEqual([true, false]);
});

it('does not report a launch that caused no move to the background within 5 seconds', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const isLaunchReported = await runSystemActivity(async () => {
    jest.advanceTimersByTime(5001);
    return consumeSystemActivityLaunch();
  });

  expect(isLaunchReported).toBe(false);
});

it('does not report a launch that failed', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const launch = runSystemActivity(() =>
    Promise.reject(new Error('No camera')),
  );

  await expect(launch).rejects.toThrow('No camera');
  expect(consumeSystemActivityLaunch()).toBe(false);
});

it('is open on iOS until the activity ends', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  const wasOpen = await runSystemActivity(async () => systemActivity.isOpen());

  expect([wasOpen, systemActivity.isOpen()]).toEqual([true, false]);
});
