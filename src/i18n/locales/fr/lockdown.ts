export const lockdown = {
  title: 'Confinement',
  banner_one: 'Confinement : {{site}}',
  banner_other: 'Confinement : {{count, number}} sites',
  status: 'En confinement',
  ended: 'Confinement levé : {{site}}',
  started: 'Depuis {{time}} · Déclenché par {{name}}',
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
      'Les portes et les étages reprennent leur horaire : certains peuvent se déverrouiller.',
    notPermitted:
      'Votre compte ne peut pas lever un confinement. Contactez votre administrateur.',
  },
  inactive: {
    title: 'Aucun confinement en cours',
    message: 'Les portes et les étages suivent leur horaire.',
  },
};
