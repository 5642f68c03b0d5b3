import {useEffect, useRef, useState} from 'react';
import type {PlaybackSource} from '../../api/video';
import {
  parsePlayerReport,
  type PlayerCommand,
  type PlayerReport,
} from './playerModel';
import {useIsOnScreen} from '../../hooks/useIsOnScreen';
import {getClipDelayMs, usePlayback} from '../../queries/video';
import {useConnectionStatus} from '../../session/connectionHooks';
import {useServices} from '../../services/services';
import type {VideoWebViewHandle} from '../../services/videoWebView';

/** A stream can stall without an error. */
const LOADING_TIMEOUT_MS = 20_000;
const INITIAL_REPORT: PlayerReport = {status: 'loading', positionSeconds: 0};

/** Why there is no picture. */
export type PlayerFailure =
  | {type: 'offline'}
  | {type: 'interrupted'}
  /** `readyAt` is on the device's clock. */
  | {type: 'recording'; readyAt: number}
  | {type: 'refused'; error: unknown};

export type Player = ReturnType<typeof usePlayer>;

/** Streams only while the screen is in front and the server is reachable. */
export function usePlayer(source: PlaybackSource) {
  const isOnScreen = useIsOnScreen();
  const isOffline = useConnectionStatus() === 'offline';
  const isEnabled = isOnScreen && !isOffline;
  const playback = usePlayback(source, isEnabled);
  const url =
    isEnabled && playback.isSuccess && !playback.isFetching
      ? playback.data.url
      : undefined;
  const {webViewProps, report, sendCommand} = usePlayerPage(url);

  const {keepScreenAwake} = useServices();
  const isStreaming =
    url !== undefined &&
    (report.status === 'loading' || report.status === 'playing');
  useEffect(
    () => (isStreaming ? keepScreenAwake() : undefined),
    [isStreaming, keepScreenAwake],
  );

  function getFailure(): PlayerFailure | undefined {
    if (isOffline) {
      return {type: 'offline'};
    }
    if (playback.error && !playback.isFetching) {
      const clipDelayMs = getClipDelayMs(playback.error);
      return clipDelayMs
        ? {type: 'recording', readyAt: playback.errorUpdatedAt + clipDelayMs}
        : {type: 'refused', error: playback.error};
    }
    return report.status === 'error' ? {type: 'interrupted'} : undefined;
  }

  return {
    ...report,
    webViewProps,
    failure: getFailure(),
    retry: () => playback.refetch(),
    togglePlaying: () =>
      sendCommand({action: report.status === 'playing' ? 'pause' : 'play'}),
    seekTo: (positionSeconds: number) =>
      sendCommand({action: 'seek', positionSeconds}),
  };
}

function usePlayerPage(url: string | undefined) {
  const ref = useRef<VideoWebViewHandle>(null);
  // Stored with its URL, so that a new page starts from INITIAL_REPORT.
  const [lastReport, setLastReport] = useState({url, ...INITIAL_REPORT});
  const report: PlayerReport =
    url && lastReport.url === url ? lastReport : INITIAL_REPORT;

  useEffect(() => {
    if (url && report.status === 'loading') {
      const timer = setTimeout(
        () => setLastReport({url, status: 'error', positionSeconds: 0}),
        LOADING_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [url, report.status]);

  function sendCommand(command: PlayerCommand) {
    ref.current?.postMessage(JSON.stringify(command));
    if (command.action === 'seek') {
      // Keeps the timeline's thumb where it was released until the page reports.
      setLastReport({...report, url, positionSeconds: command.positionSeconds});
    }
  }

  function onMessage(message: string) {
    const newReport = parsePlayerReport(message);
    if (newReport) {
      setLastReport({url, ...newReport});
    }
  }

  const onError = () => setLastReport({...report, url, status: 'error'});
  const webViewProps =
    url && report.status !== 'error'
      ? {ref, url, onMessage, onError}
      : undefined;
  return {webViewProps, report, sendCommand};
}
