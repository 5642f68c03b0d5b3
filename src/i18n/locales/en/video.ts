export const video = {
  title: 'Video',
  search: 'Search cameras',
  noCameras: {
    title: 'No cameras',
    message:
      'Cameras appear here once your administrator adds them to the site.',
  },
  noSelection: {
    title: 'Select a camera',
    message: 'Its live view and recent events appear here.',
  },
  picture: 'Picture from {{cameraName}}',
  view: 'View',
  clip: 'Clip',
  live: 'Live',
  liveBadge: 'LIVE',
  stop: 'Stop the video',
  watchLive: 'Watch live',
  play: 'Play',
  pause: 'Pause',
  replay: 'Replay',
  event: 'Event',
  timeline: 'Clip position, event at {{time}}',
  inView: 'In view',
  goToDoor: 'Go to door',
  recording: {
    title: 'Clip still being recorded',
    message: 'It will play in {{secondCount, number}} s.',
  },
  noRecording: {
    title: 'No recording',
    message: 'The recorder has no video from this time.',
  },
  noLiveStream: {
    title: 'Camera offline',
    message: 'The recorder is getting no picture from it.',
  },
  recorderUnreachable: {
    title: 'Recorder offline',
    message: 'The video recorder is not responding.',
  },
  interrupted: {
    title: 'Video stopped',
    message: 'The picture could not be loaded.',
  },
  offline: {
    title: 'No video while offline',
    message: 'It will start when the connection is back.',
  },
};
