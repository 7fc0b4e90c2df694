import type { ReportDocument } from './exportPdf';

/** Opens the print dialog on the preview's frame, because expo-print ignores HTML in a browser. */
export async function exportPdf({ name }: ReportDocument): Promise<void> {
  const frameWindow = document.querySelector<HTMLIFrameElement>(
    `iframe[name="${name}"]`,
  )?.contentWindow;
  if (!frameWindow) throw new Error(`No preview frame has name "${name}"`);
  // The browser names the PDF after the outer page's title.
  const pageTitle = document.title;
  document.title = name;
  frameWindow.print();
  document.title = pageTitle;
}
