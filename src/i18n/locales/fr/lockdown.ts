export const lockdown = {
  title: 'Confinement',
  banner_one: 'Confinement : {{site}}',
  banner_other: 'Confinement : {{count, number}} sites',
  status: 'En confinement',
  ended: 'Confinement levé : {{site}}',
  started: 'Depuis {{time}} · Déclenché par {{name}}',
  notRecorded:
    'En vigueur, pas encore enregistré. Un redémarrage du serveur y mettrait fin.',
  exitsWork: 'Les badges valides et les sorties fonctionnent',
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
      'Toutes les portes et tous les étages du site sont aussitôt sécurisés, et chaque opérateur est prévenu. Les badges valides et les sorties fonctionnent toujours.',
    confirm: 'Confiner {{site}}',
    alreadyActive: 'Voir le confinement de {{site}}',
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
