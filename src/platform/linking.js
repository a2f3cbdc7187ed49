import { openSettings, openURL } from 'expo-linking';

export function createLinking() {
  return {
    openUrl: (url) => openURL(url),
    openSystemSettings: () => openSettings(),
  };
}
