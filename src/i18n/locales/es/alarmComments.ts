export const alarmComments = {
  label: 'Comentario',
  add: 'Añadir comentario',
  added: 'Comentario añadido',
  addedInstead: 'Su comentario se ha añadido a la alarma',
  tooMany: 'Esta alarma no admite más comentarios',
};
