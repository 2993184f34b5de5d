export const support = {
  title: 'Aide',
  planning: 'Votre sortie',
  app: 'L’appli',
  contact: {
    title: 'Contact',
    noMailApp: 'Aucune appli de messagerie. Écrivez à {{email}}.',
  },
  leaveTime: {
    question: 'Comment l’heure de départ est-elle calculée\u00A0?',
    answer:
      'Sandglass cherche les premières heures de jour qui respectent toutes vos limites pendant toute la sortie, puis retire votre trajet. Le trafic n’est pas pris en compte. Les heures sont celles de la plage.',
  },
  noWindow: {
    question: 'Pourquoi n’y a-t-il aucun créneau\u00A0?',
    answer:
      'Une seule limite, ou un orage, suffit à écarter une heure. L’accueil indique la cause et le graphique la montre heure par heure. Essayez une sortie plus courte, des limites plus larges ou toute marée\u00A0: le créneau de marée haute ou basse ne dure que trois heures.',
  },
  tides: {
    question: 'Les marées sont-elles précises\u00A0?',
    answer:
      'Elles sont prédites pour le marégraphe le plus représentatif de votre plage. Loin de lui, en lagune ou en estuaire, l’écart peut dépasser une demi-heure. Sans marégraphe, un modèle moins précis est utilisé. Touchez Source dans Météo pour voir le vôtre.',
  },
  confidence: {
    question: 'Que signifie la fiabilité\u00A0?',
    answer:
      'Elle est élevée jusqu’à deux jours, moyenne jusqu’à cinq, puis faible. Elle baisse si les prévisions ont plus de six heures, s’il manque une valeur que vous limitez ou si la sortie dépend d’une marée incertaine.',
  },
  reminders: {
    question: 'Pourquoi mon rappel n’a-t-il pas sonné\u00A0?',
    answer:
      'La cloche crée un rappel par plage, pour la date affichée. Il suit les prévisions et ne sonne pas si le créneau disparaît. Vérifiez Notifications dans Réglages. Sur Android, autorisez aussi «\u00A0Alarmes et rappels\u00A0» pour éviter les retards.',
  },
  offline: {
    question: 'L’appli fonctionne-t-elle hors ligne\u00A0?',
    answer:
      'Oui. Les sorties sont calculées sur votre téléphone avec les dernières prévisions, dont l’âge est indiqué. Vos modifications sont gardées et synchronisées plus tard. La recherche, les cartes, le partage et la connexion au compte exigent un réseau.',
  },
  account: {
    question: 'Ai-je besoin d’un compte\u00A0?',
    answer:
      'Pas pour une seule plage. Un compte garde jusqu’à 50 plages et vos voyages sur tous vos téléphones, y compris votre première plage. Déconnectez-vous ou supprimez-le dans Réglages › Compte.',
  },
  signIn: {
    question: 'Mon lien de connexion ne fonctionne pas',
    answer:
      'Un lien fonctionne une fois, pendant 15 minutes. Demandez-en un autre et ouvrez-le sur ce téléphone. Si rien n’arrive, vérifiez l’adresse et vos indésirables.',
  },
  feedback: {
    title: 'Donner mon avis',
    heading: 'Aidez-nous à améliorer Sandglass',
    message:
      'Une heure de départ fausse, une fonction manquante\u00A0? Précisez la plage et le jour.',
    label: 'Votre message',
    counter: '{{length}} / {{max}}',
    counterLabel: '{{length}} caractères sur {{max}}',
    guestNote: 'Envoyé anonymement, avec la version de l’appli.',
    accountNote: 'Envoyé avec votre compte et la version de l’appli.',
    send: 'Envoyer',
    invalid: {
      required: 'Écrivez d’abord un message.',
      tooLong: 'Raccourcissez-le à {{max}} caractères.',
    },
    sendError: {
      failed: 'Échec de l’envoi. Votre message est gardé sur ce téléphone.',
      rateLimited: 'Trop de messages. Le vôtre est gardé\u00A0: réessayez dans une heure.',
      rejected: 'Ce message ne peut pas être envoyé. Retirez les caractères inhabituels.',
    },
    sent: {
      title: 'Merci\u00A0!',
      message: 'Votre message est bien arrivé. Pour obtenir une réponse, écrivez à {{email}}.',
    },
  },
};
