export const PANEL_IDS = ['leaveTime', 'routine', 'timeline', 'reminder'] as const;
export type PanelId = (typeof PANEL_IDS)[number];

/** The outing that the illustrations show. */
export const EXAMPLE_OUTING = {
  leaveTime: '09:30',
  windowStart: '10:00',
  windowEnd: '12:00',
  tempC: 23,
  tempRangeC: { min: 20, max: 30 },
  windRangeKmh: { min: 0, max: 25 },
} as const;
