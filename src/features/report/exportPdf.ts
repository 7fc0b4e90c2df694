import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { rejectOnTimeout } from '@/shared/lib/async';
import { createExportFile, shareFile } from '@/shared/lib/files/exportFiles';
import { PDF_FILE } from '@/shared/lib/files/fileTypes';

import { PAGE_MARGINS, PAPER_SIZES, type PaperName } from './document/paper';

export interface ReportDocument {
  /** The file name without its extension. */
  name: string;
  html: string;
  paper: PaperName;
}

const PRINT_TIMEOUT_MS = 30_000;

export async function exportPdf({ name, html, paper }: ReportDocument): Promise<void> {
  // iOS takes its margins from this option; Android takes them from the document's @page rule.
  const printJob = printToFileAsync({
    html,
    ...PAPER_SIZES[paper],
    margins: PAGE_MARGINS,
    textZoom: 100,
  });
  const { uri } = await rejectOnTimeout(printJob, PRINT_TIMEOUT_MS);
  const file = createExportFile(`${name}.pdf`);
  await new File(uri).move(file, { overwrite: true });
  await shareFile(file, PDF_FILE);
}
