import { Asset } from 'expo-asset';

const PICTURE_MODULES = {
  library: require('./library.svg'),
  waterTower: require('./waterTower.svg'),
  clockTower: require('./clockTower.svg'),
  busStop: require('./busStop.svg'),
  blueDoor: require('./blueDoor.svg'),
  pool: require('./pool.svg'),
  shop: require('./shop.svg'),
  home: require('./home.svg'),
  faceSam: require('./faceSam.svg'),
  faceMaria: require('./faceMaria.svg'),
};

export type PictureName = keyof typeof PICTURE_MODULES;

export const PICTURE_NAMES = Object.keys(PICTURE_MODULES) as PictureName[];

export function getPictureUri(name: PictureName): string {
  return Asset.fromModule(PICTURE_MODULES[name]).uri;
}
