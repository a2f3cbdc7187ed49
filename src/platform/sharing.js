import { shareAsync } from 'expo-sharing';

export function createSharing() {
  return {
    // Resolves in the same way whether the user shared the file or cancelled.
    shareFile: (uri, { mimeType, dialogTitle }) => shareAsync(uri, { mimeType, dialogTitle }),
  };
}
