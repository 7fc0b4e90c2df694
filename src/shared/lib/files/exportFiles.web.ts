import type { FileType } from './fileTypes';

const objectUrls: string[] = [];

export async function shareText(fileName: string, text: string, fileType: FileType): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: fileType.mimeType }));
  link.download = fileName;
  link.click();
  objectUrls.push(link.href);
}

export async function deleteExportedFiles(): Promise<void> {
  objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
}
