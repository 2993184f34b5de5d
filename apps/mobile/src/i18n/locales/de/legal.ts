export const legal = {
  privacy: {
    title: 'Datenschutz',
    summary:
      'Sandglass ist werbefrei und funktioniert ohne Konto. Verantwortlich für die hier beschriebenen Daten ist {{operator}}.',
  },
  terms: {
    title: 'Bedingungen',
    summary:
      '{{operator}} stellt Sandglass bereit, damit du Strandausflüge planen kannst. Mit der Nutzung akzeptierst du diese Bedingungen.',
  },
  safety: {
    title: 'Sicherheit',
    summary:
      'Ein gutes Zeitfenster heißt, dass die Vorhersage zu deinen Wünschen passt. Es heißt nie, dass ein Strand sicher ist.',
  },
  credits: {
    title: 'Datenquellen',
    summary:
      'Sandglass baut auf der Arbeit dieser Menschen und Projekte auf. Es bereitet ihre Daten auf und wird nicht von ihnen empfohlen.',
    forecasts: 'Deine Vorhersagen',
    noForecasts: 'Die Quellen erscheinen hier, sobald eine Vorhersage geladen ist.',
    builtIn: 'In der App',
    usage: {
      beaches: 'Strände und Küsten',
      towns: 'Ortschaften',
      tides: 'Pegel',
      maps: 'Karten',
      countries: 'Ländernamen',
      font: 'Schrift',
      icons: 'Symbole',
    },
  },
  sections: {
    device: {
      title: 'Auf deinem Handy',
      body: 'Deine Orte, Routinen, Einstellungen, Vorhersagen und ungesendetes Feedback liegen auf diesem Handy. Hier werden auch Pläne berechnet und Erinnerungen geplant.',
    },
    location: {
      title: 'Strände und dein Standort',
      body: 'Unser Server erhält deine Suchanfragen und die Koordinaten deiner Strände und Markierungen. Der Wetteranbieter bekommt gerundete Koordinaten und nichts über dich; seine Antwort speichern wir bis zu 7 Tage. Dein Standort wird nur auf Wunsch gelesen, um Treffer zu sortieren (auf etwa 1\u00A0km gerundet) oder die Markierung zu setzen.',
    },
    account: {
      title: 'Mit einem Konto',
      body: 'Für dein Konto speichern wir E-Mail-Adresse, Orte, Routinen, Reisen und Erinnerungen, bis du sie löschst. Anmeldelinks gehen über unseren Mail-Dienst und verfallen nach 15 Minuten. Eine Sitzung endet nach einem Jahr ohne Nutzung.',
    },
    sharing: {
      title: 'Geteilte Pläne und Feedback',
      body: 'Wer einen Plan-Link hat, sieht Ort, Routine und Datum, aber nicht, von wem er stammt. Diese Daten werden nach 30 Tagen gelöscht. Feedback bleibt unbefristet mit der App-Version gespeichert und gehört zu deinem Konto, wenn du angemeldet bist.',
    },
    logs: {
      title: 'Server-Protokolle',
      body: 'Unser Server protokolliert weder IP- noch E-Mail-Adressen oder Koordinaten. Gegen Missbrauch zählt er Anfragen je IP-Adresse oder Konto und speichert davon etwa einen Tag lang einen Hash.',
    },
    thirdParties: {
      title: 'Karten und Absturzberichte',
      body: 'Öffnest du eine Karte, erhält Google deine IP-Adresse, Gerätedaten und den Ausschnitt. Sentry erhält Fehlerberichte und Sitzungszahlen mit App-Version, Gerätedaten und einer zufälligen Installations-ID. E-Mail-Adresse und Standort hängen wir nicht an.',
    },
    rights: {
      title: 'Deine Rechte',
      body: 'Löschst du dein Konto in den Optionen, verschwindet es sofort samt geteilten Plänen und Feedback. Schreib uns, um eine Kopie deiner Daten zu erhalten, sie zu berichtigen oder der Nutzung zu widersprechen. Du kannst dich auch bei deiner Datenschutzbehörde beschweren.',
    },
    estimates: {
      title: 'Schätzungen, keine Zusagen',
      body: 'Vorhersagen, Gezeiten, Pläne und Erinnerungen können verspätet, lückenhaft oder falsch sein. Nutze sie nicht zur Navigation oder für Entscheidungen, von denen Leben abhängen. Ob du losgehst, entscheidest du.',
    },
    fairUse: {
      title: 'Faire Nutzung',
      body: 'Nutze Sandglass für eigene Ausflüge und mit deiner eigenen E-Mail-Adresse. Überlaste den Dienst nicht, sammle keine Daten in Massen und teile nichts Rechtswidriges. Sonst können wir den Zugang einschränken oder beenden.',
    },
    content: {
      title: 'Deine und fremde Inhalte',
      body: 'Deine Eingaben bleiben deine. Wir dürfen sie speichern, geteilte Pläne anzeigen und dein Feedback umsetzen. Für andere Daten gelten die Lizenzen unter Datenquellen, für Karten die Bedingungen von Google Maps.',
    },
    liability: {
      title: 'Verfügbarkeit und Haftung',
      body: 'Der Dienst und diese Bedingungen können sich ändern, der Dienst kann pausieren oder enden. Soweit gesetzlich zulässig, haften wir nicht für Schäden aus dem Vertrauen darauf. Deine Verbraucherrechte bleiben unberührt, und du kannst jederzeit aufhören.',
    },
    localAdvice: {
      title: 'Hinweise vor Ort gehen vor',
      body: 'Prüfe amtliche Meldungen, Warnungen und Zugangsregeln und folge Flaggen und Rettungsschwimmern. Sandglass weiß nichts über Strömungen, Wasserqualität, Quallen, Felsstürze oder Sperrungen.',
    },
    water: {
      title: 'Gezeiten und Strömungen',
      body: 'Die Flut kann früher und höher kommen als angezeigt und Buchten und Sandbänke abschneiden. Kenne deinen Rückweg. Schwimm nie gegen eine Rippströmung: Lass dich treiben, mach auf dich aufmerksam und schwimm parallel zum Ufer.',
    },
    weather: {
      title: 'Gewitter, Wind und Sonne',
      body: 'Verlass Wasser und Strand, sobald es donnert. Ablandiger Wind treibt Luftmatratzen und Boards aufs Meer. Geh langsam in kaltes Wasser, nutze Schatten und Sonnencreme und behalte Kinder in Reichweite.',
    },
    emergency: {
      title: 'Im Notfall',
      body: 'Alarmiere die Rettungsschwimmer und wähle den örtlichen Notruf, etwa 112 in Europa oder 911 in Nordamerika. Wirf etwas Schwimmfähiges zu, statt selbst ins Wasser zu gehen.',
    },
  },
};
