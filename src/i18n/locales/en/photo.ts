export const photo = {
  title: 'Badge photo',
  take: 'Take photo',
  takeOf: 'Take photo of {{name}}',
  choose: 'Choose from gallery',
  change: 'Change photo',
  remove: 'Remove photo',
  retake: 'Retake',
  use: 'Use photo',
  framingHint: 'Drag and pinch to frame the face',
  cropSquare: 'Photo in the crop square',
  zoom: 'Zoom',
  zoomValue: '{{percent}}%',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  openSettings: 'Open settings',
  failures: {
    cameraDenied: {
      title: 'Camera access is off',
      message:
        'Lintel uses the camera only to take the badge photo. Allow it in settings, or choose a picture from the gallery.',
    },
    galleryDenied: {
      title: 'Gallery access is off',
      message:
        'Allow it in settings, take a photo, or save the card without one.',
    },
    bothDenied: {
      title: 'Camera and gallery access are off',
      message: 'You can save the card without a photo and add one later.',
    },
    cameraUnavailable: {
      title: 'Camera unavailable',
      message: 'Try again, or choose a picture from the gallery.',
    },
    galleryUnavailable: {
      title: 'The picture could not be opened',
      message: 'Choose another picture, or take a photo.',
    },
    encodingFailed: {
      title: 'The photo could not be prepared',
      message: 'Try again, or retake it.',
    },
  },
};
