import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {
  clampClipPosition,
  CLIP_DURATION_SECONDS,
  EVENT_POSITION_SECONDS,
  getClipTime,
} from './playerModel';
import {useIsNarrowWindow} from '../../hooks/useLayout';
import {useFormatter} from '../../i18n/useFormatter';
import {useRecordActivity} from '../../session/activity';
import {colors, radii, sizes} from '../../theme';
import {AppText, Panel} from '../common';

const ACCESSIBILITY_STEP_SECONDS = 5;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const THUMB_SIZE = 16;
const MARKER_WIDTH = 4;

type Props = {
  eventTime: string;
  positionSeconds: number;
  isDisabled: boolean;
  onSeek: (positionSeconds: number) => void;
};

/** A slider over the clip, with a marker at `eventTime`. */
export function ClipTimeline({
  eventTime,
  positionSeconds,
  isDisabled,
  onSeek,
}: Props) {
  const {t} = useTranslation();
  const recordActivity = useRecordActivity();
  const {formatTimeWithSeconds} = useFormatter();
  const isNarrow = useIsNarrowWindow();
  const trackLayout = useRef({pageX: 0, width: 1});
  const [draggedSeconds, setDraggedSeconds] = useState<number>();
  const displayedSeconds = clampClipPosition(draggedSeconds ?? positionSeconds);
  const formatPosition = (seconds: number) =>
    formatTimeWithSeconds(getClipTime(eventTime, seconds));

  function seekToTouch({nativeEvent}: GestureResponderEvent) {
    const {pageX, width} = trackLayout.current;
    const seconds = clampClipPosition(
      ((nativeEvent.pageX - pageX) / width) * CLIP_DURATION_SECONDS,
    );
    setDraggedSeconds(seconds);
    onSeek(seconds);
  }

  function startDrag(event: GestureResponderEvent) {
    // locationX is unreliable once the finger leaves the view, so later positions use pageX.
    trackLayout.current.pageX =
      event.nativeEvent.pageX - event.nativeEvent.locationX;
    seekToTouch(event);
    // Keeps Android's scroll view from taking over the gesture.
    return true;
  }

  function seekByStep(actionName: string) {
    const direction = actionName === 'increment' ? 1 : -1;
    onSeek(
      clampClipPosition(
        positionSeconds + direction * ACCESSIBILITY_STEP_SECONDS,
      ),
    );
  }

  return (
    <Panel style={styles.panel}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('video.timeline', {
          time: formatPosition(EVENT_POSITION_SECONDS),
        })}
        aria-disabled={isDisabled}
        aria-valuemin={0}
        aria-valuemax={CLIP_DURATION_SECONDS}
        aria-valuenow={Math.floor(displayedSeconds)}
        aria-valuetext={formatPosition(displayedSeconds)}
        accessibilityActions={isDisabled ? undefined : ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={event => {
          recordActivity();
          seekByStep(event.nativeEvent.actionName);
        }}
        onLayout={event =>
          (trackLayout.current.width = event.nativeEvent.layout.width)
        }
        onStartShouldSetResponder={() => !isDisabled}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={seekToTouch}
        onResponderRelease={() => setDraggedSeconds(undefined)}
        onResponderTerminate={() => setDraggedSeconds(undefined)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View
            style={[styles.progress, {width: getPercentage(displayedSeconds)}]}
          />
          <View style={styles.marker} />
          {!isDisabled && (
            <View
              style={[styles.thumb, {left: getPercentage(displayedSeconds)}]}
            />
          )}
        </View>
      </View>
      <View aria-hidden style={styles.labels}>
        {/* On a narrow phone the start time would touch the event's label. */}
        <TimeLabel text={isNarrow ? '' : formatPosition(0)} />
        <AppText
          variant="caption"
          isCentered
          maxFontSizeMultiplier={1}
          style={styles.eventLabel}
        >
          {t('video.event')}
        </AppText>
        <TimeLabel text={formatPosition(CLIP_DURATION_SECONDS)} />
      </View>
    </Panel>
  );
}

function TimeLabel({text}: {text: string}) {
  return (
    <AppText
      variant="caption"
      color={colors.foregroundTertiary}
      isTabular
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </AppText>
  );
}

function getPercentage(positionSeconds: number) {
  return `${(positionSeconds / CLIP_DURATION_SECONDS) * 100}%` as const;
}

const styles = StyleSheet.create({
  panel: {gap: 0, paddingTop: 2},
  slider: {height: sizes.touchTarget, justifyContent: 'center'},
  // Touches pass through to the slider, so that locationX is relative to it.
  track: {
    pointerEvents: 'none',
    height: 6,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceActive,
  },
  progress: {
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  marker: {
    position: 'absolute',
    left: getPercentage(EVENT_POSITION_SECONDS),
    width: MARKER_WIDTH,
    height: THUMB_SIZE,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.statusCritical,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.foreground,
  },
  labels: {
    pointerEvents: 'none',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -8,
  },
  // Twice the marker's offset wide, which centers the text under it.
  eventLabel: {
    position: 'absolute',
    left: 0,
    width: getPercentage(2 * EVENT_POSITION_SECONDS),
  },
});
