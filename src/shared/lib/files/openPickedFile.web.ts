import type { DocumentPickerAsset } from 'expo-document-picker';

export function openPickedFile(asset: DocumentPickerAsset): Pick<Blob, 'size' | 'text'> {
  if (!asset.file) throw new Error(`asset.file is missing for "${asset.name}"`);
  return asset.file;
}
