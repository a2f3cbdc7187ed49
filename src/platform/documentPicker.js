import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export function createDocumentPicker() {
  return {
    async pickFile() {
      // MIME types depend on the file provider, so callers validate the contents instead.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      if (result.canceled) return null;
      const [{ uri, name, size }] = result.assets;
      return { uri, name, sizeBytes: size ?? new File(uri).size };
    },
  };
}
