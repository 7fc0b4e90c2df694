export const PAPER_NAMES = ['letter', 'a4'] as const;
export type PaperName = (typeof PAPER_NAMES)[number];

/** Every length in the report is in points. */
export interface Size {
  width: number;
  height: number;
}

export const PAPER_SIZES: Record<PaperName, Size> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};
export const PAGE_MARGINS = { top: 36, right: 40, bottom: 14, left: 40 };
export const HEADER_HEIGHT = 28;
export const FOOTER_HEIGHT = 22;
/** The grey border around a page in the preview. */
export const PREVIEW_GUTTER = 12;

// Print engines scale slightly differently, and an overflow would add a blank page.
const USABLE_HEIGHT_SHARE = 0.91;
const PIXELS_PER_POINT = 96 / 72;
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'CR', 'DO', 'GT', 'PA', 'PR', 'VE'];

export function getDefaultPaper(regionCode: string | null): PaperName {
  return LETTER_REGIONS.includes(regionCode ?? 'US') ? 'letter' : 'a4';
}

/** Returns the area between a page's header and footer. */
export function getContentSize(paper: PaperName): Size {
  const { width, height } = PAPER_SIZES[paper];
  const printableHeight = height - PAGE_MARGINS.top - PAGE_MARGINS.bottom;
  return {
    width: width - PAGE_MARGINS.left - PAGE_MARGINS.right,
    height: Math.floor(printableHeight * USABLE_HEIGHT_SHARE) - HEADER_HEIGHT - FOOTER_HEIGHT,
  };
}

export function getPreviewPixelWidth(paper: PaperName): number {
  return Math.ceil((PAPER_SIZES[paper].width + 2 * PREVIEW_GUTTER) * PIXELS_PER_POINT);
}
