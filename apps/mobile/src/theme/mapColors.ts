const dayMapColors = {
  water: '#C4E7EE',
  land: '#F3F0E5',
  park: '#E3ECD9',
  road: '#FFFFFF',
  label: '#4A626C',
};

export type MapColors = typeof dayMapColors;

const nightMapColors: MapColors = {
  water: '#071C2C',
  land: '#213B48',
  park: '#214344',
  road: '#345261',
  label: '#9DB4BD',
};

export function getMapColors(isNight: boolean): MapColors {
  return isNight ? nightMapColors : dayMapColors;
}
