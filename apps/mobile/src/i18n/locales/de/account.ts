export const account = {
  card: {
    title: 'Melde dich an für mehr Orte',
    message: 'Behalte bis zu 50 Strände und deine Reisen auf jedem Handy.',
    action: 'Mit E-Mail anmelden',
  },
  signIn: {
    title: 'Anmelden',
  },
  form: {
    title: 'Deine Strände auf jedem Handy',
    message:
      'Behalte bis zu 50 Orte und deine Reisen. Ohne Passwort: Wir schicken dir einen Link per E-Mail.',
    email: 'E-Mail-Adresse',
    placeholder: 'name@example.com',
    invalidEmail: 'Gib eine Adresse wie name@example.com ein.',
    submit: 'Anmeldelink senden',
    note: 'Neu hier? Der Link erstellt dein Konto. Wir nutzen deine Adresse nur für die Anmeldung.',
  },
  sendError: {
    failed: 'Wir konnten den Link nicht senden. Prüfe deine Verbindung.',
    unavailable: 'Wir können gerade keine E-Mails senden. Versuch es gleich noch einmal.',
    tooMany:
      'Es wurden zu viele Links angefordert. Nutze einen aus deinem Postfach oder versuch es später.',
    refused: 'Diese Adresse wurde nicht angenommen. Prüfe sie auf Tippfehler.',
  },
  inbox: {
    title: 'Schau in dein Postfach',
    message: 'Öffne den Link auf diesem Handy. Er funktioniert einmal und gilt 15\u00A0Minuten.',
    sentTo: 'Gesendet an',
    change: 'Andere Adresse verwenden',
    open: 'Mail-App öffnen',
    noMailApp: 'Keine Mail-App auf diesem Handy gefunden.',
    resend: 'Link erneut senden',
    resendIn: 'Erneut senden in {{seconds}}\u00A0s',
    resent: 'Ein neuer Link ist unterwegs.',
    spamHint: 'Nach einer Minute noch nichts? Schau im Spam-Ordner nach.',
  },
  verifying: {
    title: 'Du wirst angemeldet',
    message: 'Wir prüfen deinen Link und holen deine Strände.',
    done: 'Angemeldet als {{email}}',
  },
  verifyFailed: {
    title: 'Wir konnten deinen Link nicht prüfen',
    message: 'Prüfe deine Verbindung und versuch es noch einmal. Der Link gilt 15\u00A0Minuten.',
  },
  expired: {
    title: 'Link abgelaufen, fordere einen neuen an',
    message: 'Ein Anmeldelink funktioniert einmal und gilt 15\u00A0Minuten.',
    action: 'Neuen Link anfordern',
  },
  alreadySignedIn: {
    title: 'Du bist schon angemeldet',
    message: 'Der Link ist abgelaufen oder wurde schon benutzt. Dieses Handy bleibt angemeldet.',
    action: 'Weiter',
  },
  confirm: {
    title: 'Ist das deine Adresse?',
    message:
      'Dieses Handy hat den Link nicht angefordert. Wenn du fortfährst, werden deine Orte in diesem Konto gespeichert.',
    switchTitle: 'Konto wechseln?',
    switchMessage: 'Die Orte und Reisen von {{email}} werden von diesem Handy entfernt.',
    signInAs: 'Anmelden als',
    accept: 'Ja, anmelden',
  },
  unsent_one: '{{count}} Änderung ist noch nicht in deinem Konto und geht verloren.',
  unsent_other: '{{count}} Änderungen sind noch nicht in deinem Konto und gehen verloren.',
  title: 'Konto',
  signedInAs: 'Angemeldet als',
  places: 'Orte',
  placeCount: '{{used}} von {{limit}}',
  sync: {
    group: 'Synchronisierung',
    now: 'Jetzt synchronisieren',
    status: {
      guest: 'Auf diesem Handy gespeichert',
      synced: 'Alles ist synchronisiert',
      syncing: 'Wird synchronisiert…',
      offline: 'Offline',
      failed: 'Synchronisieren gerade nicht möglich',
      rejected: 'Manche Änderungen sind nur auf diesem Handy',
      signInRequired: 'Zum Synchronisieren neu anmelden',
    },
    waiting_one: '{{count}} Änderung wartet auf diesem Handy',
    waiting_other: '{{count}} Änderungen warten auf diesem Handy',
    notRestored: 'Die Orte deines Kontos konnten noch nicht geladen werden.',
    storageFailed: 'Das Handy konnte die letzte Änderung nicht speichern. Gib etwas Speicher frei.',
    review: 'Ansehen',
  },
  rejected: {
    group: 'Nur auf diesem Handy',
    placeLimit:
      'Dein Konto hat schon 50 Orte, deshalb bleibt {{name}} auf diesem Handy. Lösche einen anderen Ort, dann wird synchronisiert.',
    tripLimit:
      'Dein Konto fasst keine weiteren Reisen, deshalb bleibt die Reise nach {{name}} auf diesem Handy. Lösche alte Reisen und versuch es erneut.',
    change:
      'Dein Konto hat eine Änderung an {{name}} nicht angenommen. Sie bleibt auf diesem Handy.',
    deletion: 'Dein Konto hat eine Löschung nicht angenommen.',
    discard: 'Verwerfen',
    discardTitle: 'Diese Änderungen verwerfen?',
    discardMessage: 'Dieses Handy kehrt zum Stand deines Kontos zurück.',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Deine Orte, Reisen und Erinnerungen werden von diesem Handy entfernt. In deinem Konto bleiben sie.',
    anyway: 'Trotzdem abmelden',
    done: 'Du bist abgemeldet.',
  },
  deletion: {
    action: 'Konto löschen',
    title: 'Dein Konto löschen?',
    message:
      'Deine Orte, Reisen, geteilten Pläne und dein Feedback werden überall gelöscht. Das lässt sich nicht rückgängig machen.',
    failed: 'Wir konnten dein Konto nicht löschen. Prüfe deine Verbindung.',
    signInRequired: 'Melde dich neu an, um dein Konto zu löschen.',
    done: 'Dein Konto wurde gelöscht.',
  },
  manageGroup: 'Verwalten',
};
