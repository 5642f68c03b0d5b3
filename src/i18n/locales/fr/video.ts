export const video = {
  title: 'Vidéo',
  search: 'Rechercher une caméra',
  noCameras: {
    title: 'Aucune caméra',
    message:
      'Les caméras apparaîtront ici une fois ajoutées au site par votre administrateur.',
  },
  noSelection: {
    title: 'Sélectionnez une caméra',
    message: 'Son direct et ses événements récents s’afficheront ici.',
  },
  picture: 'Image de {{cameraName}}',
  view: 'Vue',
  clip: 'Séquence',
  live: 'Direct',
  liveBadge: 'EN DIRECT',
  stop: 'Arrêter la vidéo',
  watchLive: 'Voir le direct',
  play: 'Lecture',
  pause: 'Pause',
  replay: 'Revoir',
  event: 'Événement',
  timeline: 'Position dans la séquence, événement à {{time}}',
  inView: 'Dans le champ',
  goToDoor: 'Voir la porte',
  recording: {
    title: 'Enregistrement en cours',
    message: 'La séquence démarrera dans {{secondCount, number}} s.',
  },
  noRecording: {
    title: 'Aucun enregistrement',
    message: 'L’enregistreur n’a pas de vidéo de ce moment.',
  },
  noLiveStream: {
    title: 'Caméra hors ligne',
    message: 'L’enregistreur n’en reçoit aucune image.',
  },
  recorderUnreachable: {
    title: 'Enregistreur hors ligne',
    message: 'L’enregistreur vidéo ne répond pas.',
  },
  interrupted: {
    title: 'Vidéo interrompue',
    message: 'L’image n’a pas pu être chargée.',
  },
  offline: {
    title: 'Pas de vidéo hors ligne',
    message: 'Elle démarrera au retour de la connexion.',
  },
};
