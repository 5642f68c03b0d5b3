export const video = {
  title: 'Vídeo',
  search: 'Buscar cámaras',
  noCameras: {
    title: 'No hay cámaras',
    message: 'Las cámaras aparecerán aquí cuando su administrador las añada.',
  },
  noSelection: {
    title: 'Seleccione una cámara',
    message: 'Su imagen en directo y sus eventos recientes aparecerán aquí.',
  },
  picture: 'Imagen de {{cameraName}}',
  view: 'Vista',
  clip: 'Clip',
  live: 'En directo',
  liveBadge: 'EN DIRECTO',
  stop: 'Detener el vídeo',
  watchLive: 'Ver en directo',
  play: 'Reproducir',
  pause: 'Pausar',
  replay: 'Repetir',
  event: 'Evento',
  timeline: 'Posición en el clip, evento a las {{time}}',
  inView: 'A la vista',
  goToDoor: 'Ir a la puerta',
  recording: {
    title: 'El clip aún se está grabando',
    message: 'Se reproducirá en {{secondCount, number}} s.',
  },
  noRecording: {
    title: 'No hay grabación',
    message: 'El grabador no tiene vídeo de ese momento.',
  },
  noLiveStream: {
    title: 'Cámara sin conexión',
    message: 'El grabador no recibe su imagen.',
  },
  recorderUnreachable: {
    title: 'Grabador sin conexión',
    message: 'El grabador de vídeo no responde.',
  },
  interrupted: {
    title: 'Vídeo interrumpido',
    message: 'No se pudo cargar la imagen.',
  },
  offline: {
    title: 'No hay vídeo sin conexión',
    message: 'Comenzará cuando vuelva la conexión.',
  },
};
