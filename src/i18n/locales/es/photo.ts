export const photo = {
  title: 'Foto de la tarjeta',
  take: 'Tomar foto',
  takeOf: 'Tomar foto de {{name}}',
  choose: 'Elegir de la galería',
  change: 'Cambiar foto',
  remove: 'Quitar foto',
  retake: 'Repetir',
  use: 'Usar foto',
  framingHint: 'Arrastre y pellizque para encuadrar la cara',
  cropSquare: 'Foto en el recuadro',
  zoom: 'Zoom',
  zoomValue: '{{percent}} %',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  openSettings: 'Abrir ajustes',
  failures: {
    cameraDenied: {
      title: 'Acceso a la cámara desactivado',
      message:
        'Lintel solo usa la cámara para la foto de la tarjeta. Permítala en los ajustes o elija una imagen de la galería.',
    },
    galleryDenied: {
      title: 'Acceso a la galería desactivado',
      message:
        'Permítalo en los ajustes, tome una foto o guarde la tarjeta sin foto.',
    },
    bothDenied: {
      title: 'Acceso a la cámara y a la galería desactivado',
      message: 'Puede guardar la tarjeta sin foto y añadirla más tarde.',
    },
    cameraUnavailable: {
      title: 'Cámara no disponible',
      message: 'Inténtelo de nuevo o elija una imagen de la galería.',
    },
    galleryUnavailable: {
      title: 'No se pudo abrir la imagen',
      message: 'Elija otra imagen o tome una foto.',
    },
    encodingFailed: {
      title: 'No se pudo preparar la foto',
      message: 'Inténtelo de nuevo o repita la foto.',
    },
  },
};
