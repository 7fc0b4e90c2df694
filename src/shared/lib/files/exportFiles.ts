import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileType } from './fileTypes';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-print and expo-document-picker keep copies of their own in these cache directories.
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

export function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Resolves when the share sheet closes, whether the user shared or cancelled. */
export function shareFile(file: File, { mimeType, UTI }: FileType): Promise<void> {
  return shareAsync(file.uri, { mimeType, UTI, dialogTitle: file.name });
}

export async function shareText(fileName: string, text: string, fileType: FileType): Promise<void> {
  const file = createExportFile(fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareFile(file, fileType);
}

/** Receivers read a shared file late, so this runs at launch and on reset, not after sharing. */
export async function deleteExportedFiles(): Promise<void> {
  for (const name of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
