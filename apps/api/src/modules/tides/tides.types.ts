export interface SeaLevel {
  time: string;
  heightM: number;
}

/** The forecast provider's answer for a place; `none` means that it models no sea there. */
export type MarineData =
  { status: 'available'; seaLevels: SeaLevel[] } | { status: 'none' } | { status: 'failed' };
