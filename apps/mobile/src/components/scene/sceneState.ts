import { scenePalettes, type ScenePalette } from '../../theme/sceneColors';

export interface SceneState {
  phase: 'dawn' | 'day' | 'dusk' | 'night';
  weather: 'clear' | 'partlyCloudy' | 'cloudy' | 'rain' | 'thunderstorm';
  /** Position of the sun on its arc, from 0 at sunrise to 1 at sunset. */
  sunProgress: number;
  /** From 0 at low water to 1 at high water. */
  tideLevel: number;
}

export const FAIR_SCENE: SceneState = {
  phase: 'day',
  weather: 'clear',
  sunProgress: 0.8,
  tideLevel: 0.5,
};

export function isOvercast({ weather }: SceneState): boolean {
  return weather !== 'clear' && weather !== 'partlyCloudy';
}

/** The palette always matches the theme, so text over the sky keeps its contrast. */
export function selectScenePalette(scene: SceneState, isNightTheme: boolean): ScenePalette {
  if (isOvercast(scene)) return isNightTheme ? scenePalettes.darkOvercast : scenePalettes.overcast;
  if (scene.phase === 'night') return isNightTheme ? scenePalettes.night : scenePalettes.paleNight;
  return isNightTheme ? scenePalettes.darkDay : scenePalettes[scene.phase];
}
