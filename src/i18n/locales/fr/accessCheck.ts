export const accessCheck = {
  title: 'Vérifier l’accès',
  prompt: {
    title: 'Autorisé ou non ?',
    message:
      'Choisissez un badge et une porte pour connaître la réponse et sa raison.',
  },
  granted: 'Accès autorisé',
  denied: 'Accès refusé',
  unlocked: {
    title: 'Accès libre',
    schedule:
      'Un horaire déverrouille {{doorName}} à cette heure. Le badge seul serait refusé. {{reason}}',
    calendar:
      'Une entrée du calendrier déverrouille {{doorName}} à cette heure. Le badge seul serait refusé. {{reason}}',
    override:
      'Un opérateur a déverrouillé {{doorName}}. Le badge seul serait refusé. {{reason}}',
  },
  reasons: {
    granted: '{{levelName}} donne accès à {{doorName}} {{hours}}.',
    outsideOnlySchedule:
      '{{levelName}} donne accès à {{doorName}} seulement {{hours}}.',
    outsideSchedule:
      'Aucun niveau du badge ne donne accès à {{doorName}} à cette heure.',
    noAccessLevel:
      'Le badge n’a aucun niveau d’accès qui comprend {{doorName}}.',
    closedDay:
      'Fermé : {{closureName}}. Les horaires du badge pour {{doorName}} ne s’appliquent pas les jours de fermeture.',
    lockdown:
      'Le site est confiné, et seuls les niveaux d’intervention ouvrent {{doorName}}.',
    pinMissing: '{{doorName}} exige un code PIN, et le badge n’en a pas.',
    cardPaused:
      'Le badge {{cardNumber}} est en pause tant que son titulaire a un badge de prêt.',
    cardSuspended: 'Le badge {{cardNumber}} est suspendu.',
    cardLost: 'Le badge {{cardNumber}} a été déclaré perdu.',
    unknownCard: 'Le numéro {{cardNumber}} n’appartient plus à ce titulaire.',
    cardExpired: 'Le badge est marqué comme expiré.',
    expiredOn: 'Le dernier jour de validité du badge est le {{date}}.',
    cardNotYetValid: 'Le badge n’est pas valide avant le {{date}}.',
    other: 'Le badge est refusé pour une autre raison.',
  },
  notSynced: {
    title: 'La porte peut décider autrement',
    message:
      'Certaines portes n’ont pas encore les dernières modifications de ce badge.',
  },
  viewCard: 'Voir le badge',
  chooseCard: 'Choisir un badge',
  chooseDoor: 'Choisir une porte ou un étage',
  searchDoors: 'Porte ou étage',
  currentTime: 'Maintenant',
  useCurrentTime: 'Heure actuelle',
  date: 'Date',
  time: 'Heure',
  note: 'La réponse s’appuie sur le badge et ses niveaux tels qu’ils sont aujourd’hui. Elle suppose que le bon code PIN est saisi.',
  grants: 'Niveaux du badge ici',
  otherGrants: 'Niveaux qui l’autoriseraient',
  inactive: {closedDay: 'Jour fermé', lockdown: 'Confinement'},
  inHours: 'En horaire',
  outsideHours: 'Hors horaire',
};
