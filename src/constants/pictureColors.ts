export const pictureColors = {
  sky: '#CFE5FB',
  cloud: '#FFFFFF',
  farHill: '#B5D6C1',
  grass: '#8CC794',
  sidewalk: '#D9DDE1',
  foliage: '#5AA469',
  darkFoliage: '#478F58',
  trunk: '#7A5638',
  metal: '#495057',
} as const;
