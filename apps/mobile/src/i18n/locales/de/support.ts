export const support = {
  title: 'Hilfe',
  planning: 'Dein Plan',
  app: 'Die App',
  contact: {
    title: 'Kontakt',
    noMailApp: 'Keine Mail-App gefunden. Schreib an {{email}}.',
  },
  leaveTime: {
    question: 'Wie wird meine Startzeit berechnet?',
    answer:
      'Sandglass sucht die ersten hellen Stunden, die während deines ganzen Aufenthalts alle Grenzen einhalten, und zieht deine Anfahrt ab. Den Verkehr kennt es nicht. Alle Zeiten sind Ortszeit des Strandes.',
  },
  noWindow: {
    question: 'Warum gibt es kein Zeitfenster?',
    answer:
      'Eine einzige Grenze oder ein Gewitter schließt eine Stunde aus. Die Startseite nennt den Grund, der Zeitstrahl zeigt ihn stündlich. Versuch es mit kürzerem Aufenthalt, weiteren Grenzen oder beliebigen Gezeiten: Das Fenster um Hoch- oder Niedrigwasser dauert nur drei Stunden.',
  },
  tides: {
    question: 'Wie genau sind die Gezeiten?',
    answer:
      'Sie werden für den Pegel berechnet, der am besten zu deinem Strand passt. Weit davon entfernt, in Lagunen oder Mündungen können sie eine halbe Stunde oder mehr abweichen. Ohne Pegel gilt ein gröberes Modell. Deinen Pegel siehst du unter Wetter › Quelle.',
  },
  confidence: {
    question: 'Was bedeutet Zuverlässigkeit?',
    answer:
      'Sie ist bis zu zwei Tage im Voraus hoch, bis zu fünf mittel, danach gering. Sie sinkt, wenn die Vorhersage älter als sechs Stunden ist, ein von dir begrenzter Wert fehlt oder dein Plan von unsicheren Gezeiten abhängt.',
  },
  reminders: {
    question: 'Warum kam meine Erinnerung nicht?',
    answer:
      'Die Glocke setzt pro Strand eine Erinnerung für das angezeigte Datum. Sie folgt der Vorhersage und bleibt stumm, wenn das Zeitfenster wegfällt. Prüfe Optionen › Mitteilungen. Erlaube unter Android auch „Wecker und Erinnerungen“, damit sie pünktlich kommt.',
  },
  offline: {
    question: 'Funktioniert die App offline?',
    answer:
      'Ja. Pläne entstehen auf deinem Handy aus der letzten Vorhersage und zeigen deren Alter. Änderungen werden gespeichert und später abgeglichen. Suche, Karten, Teilen und Anmelden brauchen eine Verbindung.',
  },
  account: {
    question: 'Brauche ich ein Konto?',
    answer:
      'Für einen Strand nicht. Ein Konto speichert bis zu 50 Strände und deine Reisen auf jedem Handy, auch deinen ersten Strand. Abmelden oder löschen kannst du es unter Optionen › Konto.',
  },
  signIn: {
    question: 'Mein Anmeldelink funktioniert nicht',
    answer:
      'Ein Link gilt einmal und 15 Minuten lang. Fordere einen neuen an und öffne ihn auf diesem Handy. Kommt keine E-Mail, prüfe Adresse und Spam-Ordner.',
  },
  feedback: {
    title: 'Feedback senden',
    heading: 'Mach Sandglass besser',
    message: 'Lag eine Startzeit daneben oder fehlt etwas? Nenn uns Strand und Tag.',
    label: 'Deine Nachricht',
    counter: '{{length}} / {{max}}',
    counterLabel: '{{length}} von {{max}} Zeichen',
    guestNote: 'Wird anonym mit der App-Version gesendet.',
    accountNote: 'Wird mit deinem Konto und der App-Version gesendet.',
    send: 'Senden',
    invalid: {
      required: 'Schreib zuerst eine Nachricht.',
      tooLong: 'Kürze sie auf {{max}} Zeichen.',
    },
    sendError: {
      failed: 'Nicht gesendet. Deine Nachricht bleibt gespeichert.',
      rateLimited: 'Zu viele Nachrichten. Deine bleibt gespeichert: Versuch es in einer Stunde.',
      rejected: 'Diese Nachricht lässt sich nicht senden. Entferne ungewöhnliche Zeichen.',
    },
    sent: {
      title: 'Danke!',
      message:
        'Deine Nachricht ist angekommen. Wenn du eine Antwort brauchst, schreib an {{email}}.',
    },
  },
};
