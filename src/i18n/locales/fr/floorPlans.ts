export const floorPlans = {
  floorPlan: 'Plan',
  camera: 'Caméra',
  views: {
    label: 'Affichage',
    list: 'Liste',
    floorPlan: 'Plan',
  },
  showAll: 'Tous les plans',
  showOnPlan: 'Voir sur le plan',
  add: 'Ajouter un plan',
  edit: 'Modifier ce plan',
  hint: 'Touchez un repère pour voir sa porte. Pincez pour zoomer.',
  noPins: 'Aucune porte ni caméra sur ce plan pour l’instant.',
  imageFailed: 'Le dessin n’a pas pu être chargé.',
  attentionCount_one: '{{count, number}} à vérifier',
  attentionCount_other: '{{count, number}} à vérifier',
  unpinnedCount_one: '{{count, number}} autre porte à vérifier',
  unpinnedCount_other: '{{count, number}} autres portes à vérifier',
  editor: {
    newTitle: 'Nouveau plan',
    name: 'Nom',
    namePlaceholder: 'Rez-de-chaussée',
    site: 'Site',
    image: 'Dessin',
    imageLimits:
      'PNG ou JPEG, jusqu’à {{megabytes}} Mo et {{megapixels}} mégapixels',
    chooseImage: 'Choisir une image',
    replaceImage: 'Remplacer l’image',
    addPin: 'Ajouter une porte ou une caméra',
    search: 'Rechercher par nom',
    sections: {
      noPlan: 'Sur aucun plan',
      otherPlan: 'Sur un autre plan',
      thisPlan: 'Sur ce plan',
    },
    dragHint: 'Faites glisser un repère à sa place.',
    position: 'À {{xPercent}} % de la gauche et {{yPercent}} % du haut',
    move: {
      left: 'Déplacer vers la gauche',
      up: 'Déplacer vers le haut',
      down: 'Déplacer vers le bas',
      right: 'Déplacer vers la droite',
    },
    removePin: 'Retirer du plan',
    save: 'Enregistrer le plan',
    saved: 'Plan {{name}} enregistré',
  },
  conflict: {
    title: 'Quelqu’un d’autre a modifié ce plan',
    added: 'Repères ajoutés',
    moved: 'Repères déplacés',
    removed: 'Repères retirés',
  },
  delete: {
    action: 'Supprimer le plan',
    title: 'Supprimer {{name}} ?',
    message:
      'Le dessin et ses repères sont supprimés pour tout le monde. Les portes et les caméras continuent de fonctionner.',
    done: 'Plan {{name}} supprimé',
  },
  errors: {
    nameRequired: 'Saisissez un nom.',
    nameInUse: 'Ce site a déjà un plan de ce nom.',
    imageRequired: 'Choisissez une image de l’étage.',
    imageExpired: 'Le serveur n’a plus cette image. Choisissez-la de nouveau.',
    imageTooLarge:
      'Cette image est trop grande. Les limites sont de {{megabytes}} Mo et {{megapixels}} mégapixels.',
    imageUnreadable:
      'Ce fichier n’est pas un PNG ou un JPEG lisible. Exportez le plan dans l’un de ces formats.',
    serverBusy: 'Le serveur traite d’autres images. Réessayez dans un instant.',
    tooManyPlans: {
      title: 'Trop de plans',
      message:
        'Un site peut avoir {{maxCount}} plans. Supprimez-en un d’abord.',
    },
    unknownTarget: {
      title: 'Une porte ou une caméra a été retirée',
      message: 'Retirez son repère, puis enregistrez de nouveau.',
    },
  },
};
