export const reminders = {
  bell: 'Ans Losgehen erinnern',
  notification: {
    title: 'Um {{time}} los: {{place}}',
    body: 'Am Strand: {{timeRange}}.',
    partialBody: 'Am Strand: {{timeRange}}, kürzer als sonst.',
    channel: 'Erinnerungen ans Losgehen',
    beachTime: 'Es gilt die Ortszeit des Strandes.',
  },
  status: {
    scheduled: 'Erinnerung um {{time}}',
    scheduledDayBefore: 'Erinnerung am Vortag um {{time}}',
    fired: 'Um {{time}} erinnert',
    waiting: 'Erinnerung wartet auf ein Zeitfenster',
    otherDate: 'Deine Erinnerung gilt für {{date}}',
    denied: 'Erlaube Mitteilungen in den Systemeinstellungen',
    needsPermission: 'Erlaube Mitteilungen, damit dich dieses Handy erinnern kann',
    failed: 'Die Erinnerung ließ sich nicht stellen',
  },
  action: {
    show: 'Zeigen',
    open: 'Öffnen',
    allow: 'Erlauben',
  },
  lead: {
    title: 'Wann erinnern?',
    before: '{{duration}} vorher',
    atLeaveTime: 'Beim Losgehen',
  },
  title: 'Mitteilungen',
  permission: {
    granted: {
      label: 'Erlaubt',
      title: 'Mitteilungen sind erlaubt',
      message:
        'Sandglass meldet sich nur, wenn es Zeit zum Losgehen ist. Die Erinnerung folgt der Vorhersage.',
    },
    denied: {
      label: 'Aus',
      title: 'Mitteilungen sind aus',
      message:
        'Erinnerungen klingeln erst, wenn du Mitteilungen in den Systemeinstellungen erlaubst.',
    },
    undetermined: {
      label: 'Nicht eingerichtet',
      title: 'Verpasse nie den Aufbruch',
      message: 'Erlaube Mitteilungen, dann erinnert dich Sandglass kurz vor dem Losgehen.',
    },
    unsupported: {
      label: 'Nicht verfügbar',
      title: 'Erinnerungen sind nicht verfügbar',
      message:
        'Dieses Gerät kann keine Mitteilungen anzeigen. Wann du losmusst, steht immer auf der Startseite.',
    },
  },
  allow: 'Mitteilungen erlauben',
  openSettings: 'Einstellungen öffnen',
  exactAlarm: {
    title: 'Pünktlich klingeln',
    subtitle: 'Erlaube „Wecker und Erinnerungen“, sonst kann Android sie verspätet zustellen.',
    hint: 'Erlaube „Wecker und Erinnerungen“, damit sie pünktlich klingelt',
  },
  list: {
    title: 'Deine Erinnerungen',
    emptyTitle: 'Noch keine Erinnerungen',
    emptyMessage: 'Tippe auf der Startseite auf die Glocke neben der Uhrzeit.',
    turnOff: 'Erinnerung für {{place}} ausschalten',
    turnedOff: 'Erinnerung ausgeschaltet',
  },
};
