const DAY_GROUND = {
  headland: '#7CC4C4',
  farSea: '#4CC6CF',
  nearSea: '#1FAFAE',
  foam: '#CDF0EE',
  wetSand: '#EFD3A0',
  sand: '#FAE3B6',
  cloud: '#FFFFFF',
  rain: '#5E8FA3',
  glint: '#FFFFFFB3',
};

const NIGHT_GROUND = {
  headland: '#16344B',
  farSea: '#154D65',
  nearSea: '#0F6676',
  foam: '#3F8791',
  wetSand: '#27393F',
  sand: '#2F3F45',
  cloud: '#3B5670',
  rain: '#7FA6BD',
  glint: '#CFE3EC99',
};

export type ScenePalette = typeof DAY_GROUND & { skyTop: string; skyBottom: string };

/** Light palettes carry the Day theme's text, and dark palettes the Night theme's. */
export const scenePalettes = {
  dawn: { ...DAY_GROUND, skyTop: '#B9D8F2', skyBottom: '#FFD9C2', headland: '#8FB6C6' },
  day: { ...DAY_GROUND, skyTop: '#8FDCEB', skyBottom: '#FFF3D9' },
  dusk: {
    ...DAY_GROUND,
    skyTop: '#C3C4EE',
    skyBottom: '#FFC9A3',
    headland: '#8FA3BF',
    farSea: '#62B4CB',
    nearSea: '#2C9BAC',
  },
  paleNight: {
    ...DAY_GROUND,
    skyTop: '#A5B7E3',
    skyBottom: '#E2DAF0',
    headland: '#7F9BBD',
    farSea: '#5CA5C4',
    nearSea: '#3189A5',
    sand: '#EADDC5',
    wetSand: '#D9CAAE',
  },
  overcast: {
    ...DAY_GROUND,
    skyTop: '#B2C7D1',
    skyBottom: '#E6EDEC',
    headland: '#8FAFB3',
    farSea: '#72B2BA',
    nearSea: '#469CA1',
    sand: '#EEDFC0',
    wetSand: '#DDCBA6',
  },
  night: { ...NIGHT_GROUND, skyTop: '#071427', skyBottom: '#1B3D5C' },
  darkDay: {
    ...NIGHT_GROUND,
    skyTop: '#0B2740',
    skyBottom: '#27607A',
    headland: '#1A4860',
    cloud: '#9DB9C8',
  },
  darkOvercast: { ...NIGHT_GROUND, skyTop: '#0D1A26', skyBottom: '#283D4E' },
} satisfies Record<string, ScenePalette>;

export const illustrationColors = {
  sun: '#FFC94D',
  sunGlow: '#FFD874',
  moon: '#FBEFCD',
  star: '#FFFFFF',
  coral: '#FF7360',
  canvas: '#FFFFFF',
  wood: '#7A5A3A',
  groundShadow: '#0C253026',
  teal: '#0B7A75',
  rock: '#5C7F8C',
  glass: '#FFFFFF8C',
  goldenSand: '#F5B043',
  packedSand: '#E3B873',
  lightning: '#FFC94D',
};
