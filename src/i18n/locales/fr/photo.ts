export const photo = {
  title: 'Photo du badge',
  take: 'Photographier',
  takeOf: 'Photographier {{name}}',
  choose: 'Choisir dans la galerie',
  change: 'Changer la photo',
  remove: 'Retirer la photo',
  retake: 'Reprendre',
  use: 'Utiliser',
  framingHint: 'Glissez et pincez pour cadrer le visage',
  cropSquare: 'Photo dans le cadre',
  zoom: 'Zoom',
  zoomValue: '{{percent}} %',
  zoomIn: 'Agrandir',
  zoomOut: 'Réduire',
  openSettings: 'Ouvrir les réglages',
  failures: {
    cameraDenied: {
      title: 'Accès à l’appareil photo refusé',
      message:
        'Lintel n’utilise l’appareil photo que pour la photo du badge. Autorisez-le dans les réglages, ou choisissez une image dans la galerie.',
    },
    galleryDenied: {
      title: 'Accès à la galerie refusé',
      message:
        'Autorisez-le dans les réglages, prenez une photo, ou enregistrez le badge sans photo.',
    },
    bothDenied: {
      title: 'Accès à l’appareil photo et à la galerie refusés',
      message:
        'Vous pouvez enregistrer le badge sans photo et en ajouter une plus tard.',
    },
    cameraUnavailable: {
      title: 'Appareil photo indisponible',
      message: 'Réessayez, ou choisissez une image dans la galerie.',
    },
    galleryUnavailable: {
      title: 'Impossible d’ouvrir l’image',
      message: 'Choisissez une autre image, ou prenez une photo.',
    },
    encodingFailed: {
      title: 'Impossible de préparer la photo',
      message: 'Réessayez, ou reprenez-la.',
    },
  },
};
