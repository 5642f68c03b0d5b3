import {captureException, init} from '@sentry/react-native';
import type {CrashReporter} from '../services/crashReporter';
import {scrubCrashEvent} from './scrubCrashEvent';

/** Starts Sentry. With an empty `dsn`, Sentry stays off and reports are dropped. */
export function startCrashReporter(dsn: string): CrashReporter {
  if (dsn === '') {
    return {reportError: () => {}};
  }

  init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    // Breadcrumbs contain URLs with search text, console output and labels of touched views.
    // Native crashes bypass `beforeSend`, so the native SDKs must not record any either.
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    beforeSend: scrubCrashEvent,
  });
  return {reportError: error => captureException(error)};
}
