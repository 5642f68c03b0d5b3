import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlaybackSource} from '../../api/video';
import {useIsShortWindow} from '../../hooks/useLayout';
import {SegmentedControl} from '../common';
import {ClipTimeline} from './ClipTimeline';
import {PlayerFrame} from './PlayerFrame';
import {usePlayer} from './usePlayer';

type Props = PlaybackSource & {
  cameraName: string;
  eventTime: string | undefined;
};

/** Plays the live view or, given an event, starts with its clip and offers both. */
export function VideoPlayer({cameraId, eventId, cameraName, eventTime}: Props) {
  const {t} = useTranslation();
  const [selectedView, setSelectedView] = useState<'clip' | 'live'>('clip');
  const isLive = eventId === undefined || selectedView === 'live';
  const player = usePlayer({cameraId, eventId: isLive ? undefined : eventId});
  const isShortWindow = useIsShortWindow();
  const timeline = !isLive && eventTime !== undefined && (
    <ClipTimeline
      eventTime={eventTime}
      positionSeconds={player.positionSeconds}
      isDisabled={!player.webViewProps}
      onSeek={player.seekTo}
    />
  );

  return (
    <>
      <PlayerFrame
        player={player}
        cameraName={cameraName}
        isLive={isLive}
        eventTime={eventTime}
        onWatchLive={() => setSelectedView('live')}
      />
      {/* A rotated phone has room for one control in view with the picture. */}
      {isShortWindow && timeline}
      {eventId !== undefined && (
        <SegmentedControl
          label={t('video.view')}
          options={[
            {value: 'clip', label: t('video.clip')},
            {value: 'live', label: t('video.live')},
          ]}
          value={selectedView}
          onChange={setSelectedView}
        />
      )}
      {!isShortWindow && timeline}
    </>
  );
}
