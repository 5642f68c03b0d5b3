// Runs in the app's web view. The page shows only the picture: the app draws
// the controls and the states. Both directions carry JSON text.
//
// To the app:   {status: 'loading' | 'playing' | 'paused' | 'ended' | 'error', positionSeconds}
// From the app: {action: 'play' | 'pause'} or {action: 'seek', positionSeconds}
'use strict';

const STATE_EVENT_NAMES = [
  'playing',
  'pause',
  'waiting',
  'seeked',
  'timeupdate',
  'ended',
  'error',
];

const video = document.querySelector('video');
let hasStreamFailed = false;

function getStatus() {
  if (hasStreamFailed || video.error) {
    return 'error';
  }
  if (video.ended) {
    return 'ended';
  }
  if (video.paused) {
    return 'paused';
  }
  return video.readyState < video.HAVE_FUTURE_DATA ? 'loading' : 'playing';
}

function reportState() {
  const message = JSON.stringify({
    status: getStatus(),
    positionSeconds: video.currentTime,
  });
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(message);
  } else {
    // The page's frame-ancestors policy decides which origin can be the parent.
    window.parent.postMessage(message, '*');
  }
}

function startPlaying() {
  // A refusal, such as in iOS's Low Power Mode, leaves the video paused for the app's play button.
  video.play().catch(reportState);
}

function handleCommand(event) {
  const command = JSON.parse(event.data);
  if (command.action === 'play') {
    startPlaying();
  } else if (command.action === 'pause') {
    video.pause();
  } else if (command.action === 'seek') {
    video.currentTime = command.positionSeconds;
  }
}

function loadLiveStream(url) {
  // Before iOS 17.1 an iPhone has no Media Source API, and plays HLS natively.
  if (!Hls.isSupported()) {
    video.src = url;
    return;
  }
  const hls = new Hls({
    enableWorker: false,
    backBufferLength: 10,
    maxLiveSyncPlaybackRate: 1.5,
  });
  hls.on(Hls.Events.ERROR, (_eventName, error) => {
    if (error.fatal) {
      hasStreamFailed = true;
      reportState();
    }
  });
  hls.loadSource(url);
  hls.attachMedia(video);
}

STATE_EVENT_NAMES.forEach(name => video.addEventListener(name, reportState));
// Android dispatches the app's messages on `document` and iOS on `window`; the capture phase receives both.
window.addEventListener('message', handleCommand, {capture: true});

if (video.dataset.liveUrl) {
  loadLiveStream(video.dataset.liveUrl);
} else {
  video.src = video.dataset.clipUrl;
}
video.addEventListener('loadedmetadata', startPlaying, {once: true});
