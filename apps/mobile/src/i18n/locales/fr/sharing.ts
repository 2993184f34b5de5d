export const sharing = {
  share: {
    button: 'Partager cette sortie',
    message: 'Ma sortie à la plage\u00A0: {{name}}, {{date}}',
    error: {
      offline: 'Une connexion est nécessaire pour créer le lien.',
      rateLimited: 'Vous avez partagé beaucoup de sorties. Réessayez dans une heure.',
      failed: 'La sortie n’a pas pu être partagée.',
    },
  },
  title: 'Sortie partagée',
  subtitle: 'Sortie partagée · {{date}}',
  datePassed: 'La date de cette sortie est passée. Voici les jours à venir, avec la même routine.',
  routine: 'La routine de cette sortie',
  limits: 'Limites personnelles',
  travelNote:
    'L’heure de départ prévoit {{duration}} de trajet. Indiquez le vôtre en enregistrant.',
  save: 'Ajouter à mes lieux',
  openApp: 'Préparer ma propre sortie',
  problem: {
    expired: {
      title: 'Le lien de cette sortie a expiré',
      message: 'Les liens sont valables 30 jours. Demandez à l’expéditeur de repartager la sortie.',
    },
    unknown: {
      title: 'Cette sortie est introuvable',
      message:
        'Le lien est peut-être incomplet, ou la sortie a été supprimée. Demandez-en un nouveau.',
    },
    offline: {
      title: 'Vous êtes hors ligne',
      message: 'La sortie s’ouvrira dès le retour de la connexion.',
    },
    unavailable: {
      title: 'La sortie ne s’est pas chargée',
      message: 'Sandglass ne répond pas. Réessayez dans un instant.',
    },
  },
};
