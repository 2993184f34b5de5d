export const wind = {
  title: 'Carte du vent',
  recenter: 'Centrer sur la plage',
  play: 'Animer les prochaines heures',
  pause: 'Pause',
  slider: 'Heure',
  atBeach: '{{speed}} à la plage',
  noValue: 'Pas de données de vent pour cette heure',
  gusts: 'Rafales {{gust}}',
  gustsUnavailable: 'Rafales indisponibles',
  areaSummary: 'Autour de la plage, le vent est de {{range}}.',
  legend: {
    label:
      'Les flèches indiquent où va le vent\u00A0: bleues par temps calme, rouges dès {{speed}}.',
    maximum: '{{value}}+\u00A0{{unit}}',
  },
  beyondRange:
    '{{selection}} dépasse les 48 heures de cette carte. La sélection reste jusqu’à ce que vous bougiez le curseur.',
  lastSavedHour: 'C’est la dernière heure enregistrée.',
  missing: {
    offline: {
      title: 'Carte indisponible hors ligne',
      message:
        'Aucune carte du vent n’est enregistrée pour cette plage. Elle se chargera dès votre retour en ligne.',
    },
    unavailable: {
      title: 'La carte du vent ne s’est pas chargée',
      message: 'Le service météo ne répond pas. Réessayez dans un instant.',
    },
  },
  beachTime: 'Heure locale de la plage',
};
