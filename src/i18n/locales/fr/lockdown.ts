export const lockdown = {
  title: 'Confinement',
  banner_one: 'Confinement : {{site}}',
  banner_other: 'Confinement : {{count, number}} sites',
  status: 'En confinement',
  ended: 'Confinement levé : {{site}}',
  notConfirmed: 'Confinement non confirmé : {{sites}}',
  started: 'Depuis {{time}} · Déclenché par {{name}}',
  notRecorded:
    'En vigueur, pas encore enregistré. Un redémarrage du serveur y mettrait fin.',
  exitsWork: 'Les badges valides et les sorties fonctionnent',
  respondersWork:
    'Seuls les badges des intervenants fonctionnent. Les sorties restent libres.',
  policies: {
    allValid: {
      title: 'Tous les badges valides',
      message: 'Les titulaires gardent leurs accès.',
    },
    respondersOnly: {
      title: 'Intervenants seulement',
      message: 'Les portes et les ascenseurs refusent tous les autres badges.',
    },
  },
  workingCards_one: '{{count, number}} badge fonctionnera encore',
  workingCards_other: '{{count, number}} badges fonctionneront encore',
  noWorkingCards: 'Aucun badge ne fonctionnera',
  tighten: {
    label: 'Réserver aux intervenants',
    question: 'Réserver {{site}} aux intervenants ?',
    consequence:
      'Les portes et les ascenseurs refusent tous les autres badges jusqu’à la levée du confinement. Les boutons de sortie fonctionnent toujours.',
  },
  warnings: {
    restricting: 'Accepte peut-être encore tous les badges valides',
    restoring: 'Refuse peut-être encore des badges',
  },
  restoring: {
    title: 'Confinement levé, badges en cours de rétablissement',
    message:
      'Ces accès peuvent rester réservés aux intervenants tant que leur contrôleur n’a pas confirmé. Lintel continue d’essayer.',
    list: 'Pas encore rétabli',
  },
  progress: {
    door_one:
      'Porte sécurisée : {{securedCount, number}} sur {{count, number}}',
    door_other:
      'Portes sécurisées : {{securedCount, number}} sur {{count, number}}',
    floor_one:
      'Étage sécurisé : {{securedCount, number}} sur {{count, number}}',
    floor_other:
      'Étages sécurisés : {{securedCount, number}} sur {{count, number}}',
  },
  unsecured: 'Non sécurisé',
  secured: 'Sécurisé',
  start: {
    question: 'Déclencher un confinement ?',
    consequence:
      'Toutes les portes et tous les étages sont aussitôt sécurisés, et chaque opérateur est prévenu. Les boutons de sortie fonctionnent toujours.',
    cardPolicy: 'Badges qui fonctionnent encore',
    tighten: 'Réserver {{site}} aux intervenants',
    allSites: 'Confiner tous les sites',
    start: 'Confiner {{site}}',
    view: 'Voir le confinement de {{site}}',
  },
  end: {
    label: 'Lever le confinement',
    question: 'Lever le confinement de {{site}} ?',
    consequence:
      'Les portes et les étages reprennent leur horaire. Ceux qu’un opérateur a verrouillés le restent.',
    noUnlock: 'Rien ne se déverrouillera maintenant',
    doorUnlock_one: '{{count, number}} porte va se déverrouiller',
    doorUnlock_other: '{{count, number}} portes vont se déverrouiller',
    floorUnlock_one: '{{count, number}} étage passera en accès libre',
    floorUnlock_other: '{{count, number}} étages passeront en accès libre',
    notPermitted:
      'Votre compte ne peut pas lever un confinement. Contactez votre administrateur.',
  },
  othersActive: {
    title: 'Ce confinement est levé',
    message: 'Toujours en confinement : {{sites}}',
  },
  inactive: {
    title: 'Aucun confinement en cours',
    message: 'Les portes et les étages suivent leur horaire.',
  },
};
