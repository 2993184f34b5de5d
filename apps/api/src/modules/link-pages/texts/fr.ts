import type { LinkPageTexts } from './en.js';

export const fr: LinkPageTexts = {
  openApp: 'Ouvrir dans Sandglass',
  aboutTitle: 'Vous découvrez Sandglass\u00a0?',
  aboutBody: 'L’app suit la marée, le soleil et le vent, et vous dit quand partir à la plage.',
  disclaimer:
    'Les estimations peuvent être tardives, absentes ou erronées. Consultez les conditions, alertes, règles d’accès et consignes de sécurité officielles sur place.',
  signIn: {
    label: 'Connexion',
    title: 'Plus qu’un geste',
    body: 'Ouvrez ce lien sur le téléphone où Sandglass est installé. Il fonctionne une fois, pendant 15 minutes.',
  },
  signInIncomplete: {
    label: 'Connexion',
    title: 'Ce lien est incomplet',
    body: 'Utilisez le bouton de l’e-mail ou demandez un nouveau lien dans Sandglass.',
  },
  plan: {
    label: 'Sortie plage partagée',
    body: 'Ouvrez la sortie pour voir les dernières conditions et votre heure de départ.',
  },
  planExpired: {
    label: 'Sortie plage partagée',
    title: 'Le lien de cette sortie a expiré',
    body: 'Les liens sont valables 30 jours. Demandez-en un nouveau ou préparez votre propre sortie.',
  },
  planUnknown: {
    label: 'Sortie plage partagée',
    title: 'Cette sortie est introuvable',
    body: 'Le lien est peut-être incomplet, ou la sortie a été supprimée. Demandez-en un nouveau.',
  },
  setup: {
    label: 'Configuration rapide',
    title: 'Configurez votre plage',
    body: 'Ouvrez Sandglass avec ces informations déjà remplies. Vous pourrez tout modifier avant d’enregistrer.',
  },
  routine: {
    title: 'Les conditions idéales',
    tide: 'Marée',
    temperature: 'Température',
    wind: 'Vent',
    rain: 'Risque de pluie',
    stay: 'Durée sur place',
    earliestLeaveTime: 'Départ au plus tôt',
    latestHomeTime: 'Retour au plus tard',
    uvIndex: 'Indice UV',
    gusts: 'Rafales',
    waves: 'Vagues',
    windDirections: 'Vent de secteur',
    upTo: (value) => `Jusqu’à ${value}`,
    atLeast: (value) => `Au moins ${value}`,
  },
  tides: {
    any: 'Peu importe',
    rising: 'Montante',
    falling: 'Descendante',
    nearHigh: 'Vers la marée haute',
    nearLow: 'Vers la marée basse',
  },
  directions: { N: 'N', NE: 'NE', E: 'E', SE: 'SE', S: 'S', SW: 'SO', W: 'O', NW: 'NO' },
};
