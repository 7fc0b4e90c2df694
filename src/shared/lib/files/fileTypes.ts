export interface FileType {
  mimeType: string;
  /** The uniform type identifier, which iOS uses in place of the MIME type. */
  UTI: string;
}

export const PDF_FILE: FileType = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
export const CSV_FILE: FileType = {
  mimeType: 'text/csv',
  UTI: 'public.comma-separated-values-text',
};
export const JSON_FILE: FileType = { mimeType: 'application/json', UTI: 'public.json' };
