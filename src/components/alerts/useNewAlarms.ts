import {useEffect, useState} from 'react';
import type {SiteEvent} from '../../api/events';
import {isAlarm} from '../../domain/event';
import {isAppInBackground} from '../../utils/appState';
import {useSocketMessages} from '../../session/connectionHooks';

const DISPLAY_DURATION_MS = 8000;

/** The alarms that just arrived in the foreground and that nobody has acknowledged, newest first. */
export function useNewAlarms() {
  const [alarms, setAlarms] = useState<SiteEvent[]>([]);

  useSocketMessages('event', events => {
    // A lockdown has a banner of its own, which this one would cover.
    const changes = events.filter(
      event => isAlarm(event) && event.type !== 'LockdownStarted',
    );
    if (changes.length === 0 || isAppInBackground()) {
      return;
    }
    const acknowledgedIds = new Set(
      changes.filter(alarm => alarm.acknowledged).map(alarm => alarm.id),
    );
    changes.reverse();
    setAlarms(earlierAlarms =>
      [...changes, ...earlierAlarms].filter(
        alarm => !acknowledgedIds.has(alarm.id),
      ),
    );
  });

  const newestAlarmId = alarms[0]?.id;
  useEffect(() => {
    const timer =
      newestAlarmId === undefined
        ? undefined
        : setTimeout(() => setAlarms([]), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [newestAlarmId]);

  return {alarms, clearAlarms: () => setAlarms([])};
}
