import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileExchange } from '../services';

const SHARE_DIRECTORY_NAME = 'shared-files';
/** expo-document-picker copies each picked file to this directory of the cache. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** Deletes the copies that an earlier share or pick left in the cache. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of [SHARE_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export const fileExchange: FileExchange = {
  async shareFile(fileName, text) {
    const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    try {
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    } finally {
      // On Android the receiving app reads the file after `shareAsync` resolves, so the file
      // stays until `deleteTemporaryFiles` runs at the next launch.
      if (Platform.OS === 'ios') file.delete();
    }
  },
  async pickFile() {
    // No type filter: Android providers report a JSON file under several MIME types.
    const { assets } = await getDocumentAsync();
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text().finally(() => file.delete()) };
  },
};
