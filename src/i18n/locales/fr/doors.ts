export const doors = {
  door: 'Porte',
  doorCount_one: '{{count, number}} porte',
  doorCount_other: '{{count, number}} portes',
  search: 'Rechercher une porte',
  attention: 'À vérifier',
  other: 'Autres portes',
  states: {
    locked: 'Verrouillée',
    unlocked: 'Déverrouillée',
    unlockedTimed: 'Ouverture temporaire',
    contactOpen: 'Ouverte',
    forced: 'Forcée',
    heldOpen: 'Restée ouverte',
    offline: 'Hors ligne',
  },
  filters: {
    all: 'Toutes {{doorCount, number}}',
    attention: 'À vérifier {{doorCount, number}}',
    unlocked: 'Déverrouillées {{doorCount, number}}',
    overridden: 'En dérogation {{doorCount, number}}',
  },
  timeLeft: 'Reste {{time}}',
  timeElapsed: 'Temps écoulé',
  since: 'Depuis {{time}}',
  until: 'Jusqu’à {{time}}',
  onSchedule: 'Selon l’horaire',
  onNamedSchedule: 'Horaire : {{name}}',
  scheduleOverridden: 'Dérogation à l’horaire',
  lockedDown: 'Confinement',
  lastKnownState: 'Dernier état connu',
  leftUnlocked: 'Laissée déverrouillée',
  lastKnownSettings: {
    controlled: 'Dernier réglage connu : verrouillée',
    open: 'Dernier réglage connu : déverrouillée',
  },
  openHint: 'Elle ne se verrouillera qu’une fois refermée.',
  showAll: 'Voir toutes les portes',
  liveView: 'Voir en direct',
  noSelection: {
    title: 'Sélectionnez une porte',
    message:
      'Son état, ses commandes et ses derniers événements s’affichent ici.',
  },
  empty: {
    all: {
      title: 'Aucune porte',
      message:
        'Demandez à votre administrateur d’ajouter les portes au serveur.',
    },
    attention: {
      title: 'Rien à vérifier',
      message: 'Aucune porte n’est forcée, restée ouverte ou hors ligne.',
    },
    unlocked: {
      title: 'Aucune porte déverrouillée',
      message: 'Les portes s’affichent ici tant qu’elles sont déverrouillées.',
    },
    overridden: {
      title: 'Aucune dérogation',
      message:
        'Aucune porte n’a été laissée verrouillée ou déverrouillée par un opérateur.',
    },
  },
  favorites: {
    title: 'Portes favorites',
    add: 'Ajouter aux favoris',
    remove: 'Retirer des favoris',
    unlock: 'Ouverture momentanée : {{name}}',
    empty: {
      title: 'Aucun favori',
      subtitle: 'Touchez l’étoile d’une porte pour la garder ici.',
    },
  },
  selection: {
    start: 'Sélectionner des portes',
    cancel: 'Quitter la sélection',
    hint: 'Choisissez une action sous la liste. Le résultat de chaque porte s’affiche ici.',
    title_zero: 'Sélection',
    title_one: '{{count, number}} porte',
    title_other: '{{count, number}} portes',
  },
  results: {
    title: 'Résultats',
    reverted: 'Ouvert, puis annulé',
    rejected: 'Non exécuté',
    unconfirmed: 'Non confirmé',
    pending: 'En attente',
    confirmed: 'Confirmé',
    expired: {
      title: 'Résultats indisponibles',
      message: 'La liste des portes indique l’état actuel de chacune.',
    },
  },
};
