const dayMapColors = {
  water: '#C4E7EE',
  land: '#F3F0E5',
  park: '#E3ECD9',
  road: '#FFFFFF',
  label: '#4A626C',
};

export type MapColors = typeof dayMapColors;

const nightMapColors: MapColors = {
  water: '#0A2233',
  land: '#1B313C',
  park: '#1B3A3C',
  road: '#2C4754',
  label: '#9DB4BD',
};

export function getMapColors(isNight: boolean): MapColors {
  return isNight ? nightMapColors : dayMapColors;
}
