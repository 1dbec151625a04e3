import { Platform } from 'react-native';

export function setPlatform(os) {
  jest.replaceProperty(Platform, 'OS', os);
}
