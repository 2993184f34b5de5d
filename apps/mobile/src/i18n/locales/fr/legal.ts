export const legal = {
  privacy: {
    title: 'Confidentialité',
    summary:
      'Sandglass est sans publicité et fonctionne sans compte. {{operator}} est responsable des données décrites ici.',
  },
  terms: {
    title: 'Conditions d’utilisation',
    summary:
      '{{operator}} propose Sandglass pour vous aider à prévoir vos sorties à la plage. En l’utilisant, vous acceptez ces conditions.',
  },
  safety: {
    title: 'Sécurité',
    summary:
      'Un bon créneau signifie que les prévisions correspondent à vos préférences, jamais que la plage est sans danger.',
  },
  credits: {
    title: 'Sources des données',
    summary:
      'Sandglass repose sur le travail de ces personnes et projets. Il adapte leurs données, sans que cela vaille approbation.',
    forecasts: 'Vos prévisions',
    noForecasts: 'Les sources s’affichent ici après le chargement de prévisions.',
    builtIn: 'Dans l’appli',
    usage: {
      beaches: 'Plages et côtes',
      towns: 'Villes',
      tides: 'Marégraphes',
      maps: 'Cartes',
      countries: 'Noms de pays',
      font: 'Police',
      icons: 'Icônes',
    },
  },
  sections: {
    device: {
      title: 'Sur votre téléphone',
      body: 'Vos lieux, routines, réglages, prévisions et avis non envoyés sont stockés sur ce téléphone. Les sorties y sont calculées et les rappels programmés.',
    },
    location: {
      title: 'Plages et position',
      body: 'Notre serveur reçoit vos recherches et les coordonnées de vos plages et repères. Le fournisseur météo reçoit des coordonnées arrondies et rien sur vous\u00A0; sa réponse est gardée jusqu’à 7 jours. Votre position n’est lue qu’à votre demande, pour trier les résultats (arrondie à environ 1\u00A0km) ou placer le repère.',
    },
    account: {
      title: 'Avec un compte',
      body: 'Pour fournir votre compte, nous gardons votre adresse e-mail, vos lieux, routines, voyages et rappels jusqu’à leur suppression. Les liens de connexion passent par notre service d’e-mail et expirent après 15 minutes. Une session prend fin après un an d’inactivité.',
    },
    sharing: {
      title: 'Sorties partagées et avis',
      body: 'Toute personne ayant le lien d’une sortie voit le lieu, la routine et la date, mais pas son auteur. Ils sont effacés après 30 jours. Les avis sont gardés sans limite de durée, avec la version de l’appli, et liés à votre compte si vous l’utilisez.',
    },
    logs: {
      title: 'Journaux du serveur',
      body: 'Notre serveur ne journalise ni adresse IP, ni e-mail, ni coordonnées. Contre les abus, il compte les requêtes par adresse IP ou par compte et en garde une empreinte environ un jour.',
    },
    thirdParties: {
      title: 'Cartes et rapports d’erreur',
      body: 'Quand vous ouvrez une carte, Google reçoit votre adresse IP, des données sur l’appareil et la zone affichée. Sentry reçoit les rapports d’erreur et le nombre de sessions, avec la version de l’appli, des données sur l’appareil et un identifiant d’installation aléatoire. Nous n’y joignons ni e-mail ni position.',
    },
    rights: {
      title: 'Vos droits',
      body: 'Supprimer votre compte dans Réglages l’efface aussitôt, avec ses sorties partagées et ses avis. Écrivez-nous pour obtenir une copie de vos données, les corriger ou vous opposer à leur usage. Vous pouvez aussi saisir votre autorité de protection des données.',
    },
    estimates: {
      title: 'Des estimations, pas des promesses',
      body: 'Prévisions, marées, sorties et rappels peuvent être en retard, absents ou faux. Ne les utilisez ni pour naviguer ni pour une décision vitale. Y aller reste votre décision.',
    },
    fairUse: {
      title: 'Usage loyal',
      body: 'Utilisez Sandglass pour vos sorties, avec votre propre adresse e-mail. Ne surchargez pas le service, n’en collectez pas les données en masse et ne partagez rien d’illicite. Sinon, nous pouvons limiter ou fermer l’accès.',
    },
    content: {
      title: 'Vos contenus et ceux des tiers',
      body: 'Ce que vous saisissez reste à vous. Vous nous autorisez à le stocker, à afficher les sorties partagées et à exploiter vos avis. Les autres données gardent les licences citées dans Sources des données, et les conditions de Google Maps s’appliquent aux cartes.',
    },
    liability: {
      title: 'Disponibilité et responsabilité',
      body: 'Le service et ces conditions peuvent changer, et le service peut s’interrompre ou cesser. Dans la limite permise par la loi, nous ne répondons pas des dommages liés à son usage. Vos droits de consommateur sont préservés et vous pouvez partir à tout moment.',
    },
    localAdvice: {
      title: 'Les consignes locales priment',
      body: 'Consultez les conditions, alertes et règles d’accès officielles, et respectez drapeaux et sauveteurs. Sandglass ignore les courants, la qualité de l’eau, les méduses, les éboulements et les fermetures.',
    },
    water: {
      title: 'Marées et courants',
      body: 'La marée peut arriver plus tôt et plus haut qu’indiqué, et isoler criques et bancs de sable. Repérez le chemin du retour. Dans un courant d’arrachement, ne luttez pas\u00A0: flottez, signalez-vous et nagez parallèlement au rivage.',
    },
    weather: {
      title: 'Orage, vent et soleil',
      body: 'Quittez l’eau et la plage dès qu’il tonne. Le vent de terre emporte bouées et planches au large. Entrez lentement dans l’eau froide, pensez à l’ombre et à la crème solaire, et gardez les enfants à portée de main.',
    },
    emergency: {
      title: 'En cas d’urgence',
      body: 'Alertez un sauveteur et appelez le numéro d’urgence local, comme le 112 en Europe ou le 911 en Amérique du Nord. Lancez un objet flottant plutôt que d’entrer dans l’eau.',
    },
  },
};
