import { hide, preventAutoHideAsync } from 'expo-splash-screen';

export function createSplash() {
  preventAutoHideAsync();
  return { hide: () => hide() };
}
