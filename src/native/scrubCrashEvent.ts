import type {ErrorEvent, Exception} from '@sentry/react-native';

const REDACTED = '[redacted]';

/** The engine's messages name code. Any other message may quote user data, such as a cardholder's name. */
const ENGINE_ERROR_TYPES = ['TypeError', 'RangeError', 'ReferenceError'];

/** Matches a word with a digit, an address or a URL, a double-quoted value, or a token-length word. */
const VALUE_PATTERN = /"[^"]*"|\S*[\d@/]\S*|[\w-]{32,}/g;

function scrubException({
  type,
  value,
  stacktrace,
  mechanism,
}: Exception): Exception {
  const isEngineError = type !== undefined && ENGINE_ERROR_TYPES.includes(type);
  return {
    type,
    value: isEngineError ? value?.replace(VALUE_PATTERN, REDACTED) : REDACTED,
    stacktrace,
    mechanism,
  };
}

/** Copies an allowlist of fields, so that a field added by a Sentry upgrade is not sent. */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  const {app, device, os, react_native_context} = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {app, device, os, react_native_context},
    exception: {values: event.exception?.values?.map(scrubException)},
  };
}
