import type { LinkPageTexts } from './en.js';

export const de: LinkPageTexts = {
  openApp: 'In Sandglass öffnen',
  aboutTitle: 'Neu bei Sandglass?',
  aboutBody:
    'Die App behält Gezeiten, Sonne und Wind im Blick und sagt dir, wann du zum Strand losmusst.',
  disclaimer:
    'Schätzungen können verspätet, lückenhaft oder falsch sein. Beachte die offiziellen Bedingungen, Warnungen, Zugangsregeln und Sicherheitshinweise vor Ort.',
  signIn: {
    label: 'Anmelden',
    title: 'Nur noch einmal tippen',
    body: 'Öffne diesen Link auf dem Handy, auf dem Sandglass installiert ist. Er funktioniert einmal und gilt 15 Minuten.',
  },
  signInIncomplete: {
    label: 'Anmelden',
    title: 'Dieser Link ist unvollständig',
    body: 'Nutze den Button in der E-Mail oder fordere in Sandglass einen neuen Link an.',
  },
  plan: {
    label: 'Geteilter Strandplan',
    body: 'Öffne den Plan, um die aktuellen Bedingungen und deine eigene Startzeit zu sehen.',
  },
  planExpired: {
    label: 'Geteilter Strandplan',
    title: 'Dieser Plan-Link ist abgelaufen',
    body: 'Plan-Links gelten 30 Tage. Bitte um einen neuen oder plane deinen eigenen Strandtag.',
  },
  planUnknown: {
    label: 'Geteilter Strandplan',
    title: 'Wir finden diesen Plan nicht',
    body: 'Der Link ist vielleicht unvollständig oder der Plan wurde entfernt. Bitte um einen neuen.',
  },
  setup: {
    label: 'Schnelleinrichtung',
    title: 'Richte deinen Strand ein',
    body: 'Öffne Sandglass mit diesen Angaben. Vor dem Speichern kannst du alles ändern.',
  },
  routine: {
    title: 'Die idealen Bedingungen',
    tide: 'Gezeiten',
    temperature: 'Temperatur',
    wind: 'Wind',
    rain: 'Regenrisiko',
    stay: 'Aufenthalt',
    earliestLeaveTime: 'Frühestens los',
    latestHomeTime: 'Zu Hause bis',
    uvIndex: 'UV-Index',
    gusts: 'Böen',
    waves: 'Wellen',
    windDirections: 'Wind aus',
    upTo: (value) => `Bis ${value}`,
    atLeast: (value) => `Mindestens ${value}`,
  },
  tides: {
    any: 'Egal',
    rising: 'Auflaufend',
    falling: 'Ablaufend',
    nearHigh: 'Um Hochwasser',
    nearLow: 'Um Niedrigwasser',
  },
  directions: { N: 'N', NE: 'NO', E: 'O', SE: 'SO', S: 'S', SW: 'SW', W: 'W', NW: 'NW' },
};
