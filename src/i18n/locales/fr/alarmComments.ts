export const alarmComments = {
  label: 'Commentaire',
  add: 'Ajouter un commentaire',
  added: 'Commentaire ajouté',
  addedInstead: 'Votre commentaire a été ajouté à l’alarme',
  tooMany: 'Cette alarme n’accepte plus de commentaires',
};
