import { screen } from '@testing-library/react-native';
import { press } from './renderApp';

/** On the Backup screen, makes and shares a backup. Resolves with the shared file. */
export async function shareBackupFile(platform) {
  await press('Make backup file');
  await press('Save or send');
  await screen.findByText('Check that the file arrived where you sent it.');
  return platform.sharing.sharedFiles.at(-1);
}

export async function chooseBackupFile(platform, bytes) {
  platform.documentPicker.setNextFile({ name: 'backup.zip', bytes });
  await press('Choose backup file');
}

export async function confirmRestore() {
  await press('Restore this backup');
  await press('Replace');
}
