export interface PlaceMove {
  kind: 'up' | 'down' | 'top';
  toIndex: number;
  isPossible: boolean;
}

/** The ways to reorder the place at `index` without dragging it. */
export function listPlaceMoves(index: number, placeCount: number): PlaceMove[] {
  return [
    { kind: 'up', toIndex: index - 1, isPossible: index > 0 },
    { kind: 'down', toIndex: index + 1, isPossible: index < placeCount - 1 },
    { kind: 'top', toIndex: 0, isPossible: index > 0 },
  ];
}
