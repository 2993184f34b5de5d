export const setup = {
  save: 'Enregistrer le lieu',
  defaultName: 'Ma plage',
  search: {
    title: 'Trouvez votre plage',
    label: 'Plage ou ville',
    clear: 'Effacer la recherche',
    useLocation: 'Près de moi',
    pickOnMap: 'Choisir sur la carte',
    wellKnown: 'Plages connues',
    nearby: 'Plages près de vous',
    beaches: 'Plages',
    towns: 'Villes, à ouvrir sur la carte',
    empty: {
      title: 'Aucune plage trouvée',
      message: 'Essayez le nom de la ville la plus proche, ou choisissez votre coin sur la carte.',
    },
    offline: {
      title: 'Vous êtes hors ligne',
      message: 'La recherche nécessite une connexion. Les résultats s’afficheront à son retour.',
    },
    unavailable: {
      title: 'La recherche a échoué',
      message: 'Sandglass ne répond pas. Réessayez dans un instant.',
    },
  },
  location: {
    use: 'Utiliser ma position',
    denied: 'Sandglass n’est pas autorisé à utiliser votre position.',
    unavailable: 'Votre position est introuvable. Vérifiez que la localisation est activée.',
    openSettings: 'Réglages',
  },
  map: {
    hint: 'Déplacez ou touchez la carte pour placer le repère',
    name: 'Nom de ce lieu',
    confirm: 'Choisir cet endroit',
  },
  nameError: {
    required: 'Donnez un nom à ce lieu.',
  },
  point: {
    offline: 'Connectez-vous à Internet pour enregistrer ce lieu.',
    unavailable:
      'Les détails de ce lieu n’ont pas été chargés\u00A0: il ne peut pas encore être enregistré.',
  },
  link: {
    invalidValues: 'Certaines valeurs du lien n’étaient pas valides et ont été ignorées.',
    chooseBeach: 'La routine du lien est prête. Choisissez-lui une plage.',
    checkTravel: 'Prérempli depuis un lien. Indiquez votre temps de trajet avant d’enregistrer.',
  },
  limit: {
    title: 'Ajouter une plage',
    guest: {
      title: 'Une plage de plus\u00A0?',
      message: 'Sans compte, Sandglass ne garde qu’une plage.',
    },
    replace: 'Remplacer {{name}}',
    replaceHint: 'Rien ne change avant l’enregistrement de la nouvelle',
    full: {
      title: 'Vous avez {{max}} lieux',
      message:
        'C’est le maximum pour un compte. Supprimez-en un pour faire de la place à une nouvelle plage.',
    },
    reached: 'Vous n’avez plus de place pour un autre lieu. Supprimez-en un d’abord.',
  },
  replace: {
    title: 'Remplacer {{name}}\u00A0?',
    message: 'Sa routine et son rappel seront supprimés, et {{newName}} prendra sa place.',
    confirm: 'Remplacer',
  },
};
