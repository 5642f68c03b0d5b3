import {captureException, init, type ErrorEvent} from '@sentry/react-native';
import {startCrashReporter} from '../../src/native/crashReporter';
import {scrubCrashEvent} from '../../src/native/scrubCrashEvent';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example.com/1';

function createEvent(type: string, value: string): ErrorEvent {
  return {type: undefined, exception: {values: [{type, value}]}};
}

beforeEach(() => jest.clearAllMocks());

describe('startCrashReporter', () => {
  it('leaves Sentry off without a DSN', () => {
    startCrashReporter('').reportError(new Error('failure'));

    expect(init).not.toHaveBeenCalled();
    expect(captureException).not.toHaveBeenCalled();
  });

  it('passes a reported error to Sentry', () => {
    const error = new Error('failure');

    startCrashReporter(DSN).reportError(error);

    expect(captureException).toHaveBeenCalledWith(error);
  });

  it('records no breadcrumbs and scrubs each event', () => {
    startCrashReporter(DSN);

    expect(jest.mocked(init).mock.lastCall?.[0]).toMatchObject({
      dsn: DSN,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      beforeSend: scrubCrashEvent,
    });
  });
});

describe('scrubCrashEvent', () => {
  it('removes every field that can hold credentials or cardholder data', () => {
    const event: ErrorEvent = {
      ...createEvent('ValidationError', 'SECRET is not a valid name'),
      message: 'SECRET',
      user: {username: 'SECRET'},
      request: {headers: {Authorization: 'Bearer SECRET'}},
      extra: {__serialized__: {pin: 'SECRET'}},
      tags: {cardholder: 'SECRET'},
      contexts: {AxiosError: {config: {data: '{"password":"SECRET"}'}}},
      breadcrumbs: [{category: 'xhr', data: {url: '/cards?search=SECRET'}}],
    };

    const scrubbedEvent = scrubCrashEvent(event);

    expect(JSON.stringify(scrubbedEvent)).not.toContain('SECRET');
  });

  it('keeps what locates the defect', () => {
    const event: ErrorEvent = {
      type: undefined,
      release: 'app.lintel.console@1.0.0+1',
      contexts: {os: {name: 'iOS'}},
      exception: {
        values: [
          {
            type: 'TypeError',
            value: "Cannot read property 'state' of undefined",
            stacktrace: {frames: [{function: 'DoorRow', lineno: 12}]},
          },
        ],
      },
    };

    expect(scrubCrashEvent(event)).toEqual(event);
  });

  it.each([
    '4821',
    '"Ada Lovelace"',
    'ada@example.com',
    'https://site/cards?search=ada',
    'x'.repeat(43),
  ])('redacts %s in the message of an engine error', value => {
    const event = createEvent('RangeError', `Invalid value ${value}`);

    const scrubbedEvent = scrubCrashEvent(event);

    expect(scrubbedEvent.exception?.values?.[0]?.value).toBe(
      'Invalid value [redacted]',
    );
  });
});
