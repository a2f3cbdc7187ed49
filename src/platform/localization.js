import { getLocales } from 'expo-localization';

export function createLocalization() {
  return { getLocales: () => getLocales() };
}
