export const floorPlans = {
  floorPlan: 'Plano',
  camera: 'Cámara',
  views: {
    label: 'Vista',
    list: 'Lista',
    floorPlan: 'Plano',
  },
  showAll: 'Todos los planos',
  showOnPlan: 'Ver en el plano',
  add: 'Añadir un plano',
  edit: 'Editar este plano',
  hint: 'Toque un marcador para ver su puerta. Pellizque para ampliar.',
  noPins: 'Aún no hay puertas ni cámaras en este plano.',
  imageFailed: 'No se pudo cargar el dibujo.',
  attentionCount_one: '{{count, number}} requiere atención',
  attentionCount_other: '{{count, number}} requieren atención',
  unpinnedCount_one: '{{count, number}} puerta más requiere atención',
  unpinnedCount_other: '{{count, number}} puertas más requieren atención',
  editor: {
    newTitle: 'Nuevo plano',
    name: 'Nombre',
    namePlaceholder: 'Planta baja',
    site: 'Sede',
    image: 'Dibujo',
    imageLimits:
      'PNG o JPEG, hasta {{megabytes}} MB y {{megapixels}} megapíxeles',
    chooseImage: 'Elegir una imagen',
    replaceImage: 'Sustituir la imagen',
    addPin: 'Añadir una puerta o cámara',
    search: 'Buscar por nombre',
    sections: {
      noPlan: 'En ningún plano',
      otherPlan: 'En otro plano',
      thisPlan: 'En este plano',
    },
    dragHint: 'Arrastre un marcador a su sitio.',
    position:
      'A un {{xPercent}} % de la izquierda y un {{yPercent}} % de arriba',
    move: {
      left: 'Mover a la izquierda',
      up: 'Mover hacia arriba',
      down: 'Mover hacia abajo',
      right: 'Mover a la derecha',
    },
    removePin: 'Quitar del plano',
    save: 'Guardar plano',
    saved: 'Plano {{name}} guardado',
  },
  conflict: {
    title: 'Otra persona ha modificado este plano',
    added: 'Marcadores añadidos',
    moved: 'Marcadores movidos',
    removed: 'Marcadores quitados',
  },
  delete: {
    action: 'Eliminar plano',
    title: '¿Eliminar {{name}}?',
    message:
      'El dibujo y sus marcadores se eliminan para todos. Las puertas y las cámaras siguen funcionando.',
    done: 'Plano {{name}} eliminado',
  },
  errors: {
    nameRequired: 'Introduzca un nombre.',
    nameInUse: 'Ya existe un plano con este nombre.',
    imageRequired: 'Elija una imagen de la planta.',
    imageExpired: 'El servidor ya no tiene esta imagen. Vuelva a elegirla.',
    imageTooLarge:
      'Esta imagen es demasiado grande. Los límites son {{megabytes}} MB y {{megapixels}} megapíxeles.',
    imageUnreadable:
      'Este archivo no es un PNG o JPEG legible. Exporte el plano en uno de estos formatos.',
    serverBusy:
      'El servidor está procesando otras imágenes. Inténtelo de nuevo en un momento.',
    tooManyPlans: {
      title: 'Demasiados planos',
      message: 'El máximo es de {{maxCount}} planos. Elimine uno primero.',
    },
    unknownTarget: {
      title: 'Se ha retirado una puerta o cámara',
      message: 'Quite su marcador y vuelva a guardar.',
    },
  },
};
