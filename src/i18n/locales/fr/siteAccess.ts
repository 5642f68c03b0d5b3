export const siteAccess = {
  card: {
    some: {
      title: 'Donne aussi accès à d’autres sites',
      message:
        'Vous pouvez suspendre ce badge ou le déclarer perdu. Pour changer son numéro, son code PIN ou ses dates, l’activer ou le supprimer, adressez-vous à un opérateur qui a tous ses sites.',
    },
    none: {
      title: 'Ne donne accès qu’à d’autres sites',
      message:
        'Vous pouvez ajouter les niveaux de vos sites. Pour toute autre modification, adressez-vous à un opérateur de ces sites.',
    },
  },
  level: {
    some: {
      title: 'Comprend d’autres sites',
      message:
        'Seuls les portes et les étages de vos sites sont affichés. Pour modifier ou attribuer ce niveau, adressez-vous à un opérateur qui a tous ses sites.',
    },
    only: {
      title: 'Appartient à d’autres sites',
      message:
        'Pour voir ses portes, le modifier ou l’attribuer, adressez-vous à un opérateur de ces sites.',
    },
  },
  sharedLevels: 'Partagés avec d’autres sites',
  fixedLevels: 'Les niveaux d’autres sites ne peuvent pas être retirés ici.',
};
