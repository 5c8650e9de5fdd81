import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** Found anew at each launch, because iOS moves an app's folders when it updates the app. */
const root = new Directory(Paths.document, 'foxleaf');

/**
 * `Paths.join` would leave `[`, `]` and `^` as they are, and Android rejects such a URI. A name
 * like `Report [final].pdf` gets here when it is handed to another app.
 */
export const uriOf = (path: string): string =>
  root.uri + path.split('/').map(encodeURIComponent).join('/');

/** blob-util strips `file://` in only some calls, and decodes nothing. */
export const barePathOf = (uri: string): string => decodeURIComponent(uri.replace('file://', ''));

export const fileAt = (path: string): File => new File(uriOf(path));

/** Makes the folders above the file. */
export function fileToWrite(path: string): File {
  const folder = new Directory(uriOf(path.slice(0, path.lastIndexOf('/') + 1)));
  folder.create({ intermediates: true, idempotent: true });
  return fileAt(path);
}

/** iOS would copy the sandbox to iCloud. On Android, `allowBackup` in app.json sees to this. */
export async function keepOutOfCloudBackups(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  root.create({ idempotent: true });
  // This call puts `file://` back and parses the result, so the path stays encoded.
  await BlobUtil.ios.excludeFromBackupKey(root.uri.replace('file://', ''));
}
