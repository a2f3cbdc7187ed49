import { useContext } from 'react';
import { SettingsContext } from './contexts';

/** Returns `{ settings, updateSettings }`. `updateSettings(changes)` rejects on a failed write. */
export default function useSettings() {
  return useContext(SettingsContext);
}
