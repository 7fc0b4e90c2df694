import { sumBy } from '@/shared/domain/arrays';
import { t } from '@/shared/lib/i18n';

import { html, type Html } from './html';
import type { Size } from './paper';
import { estimateLineCount } from './textMetrics';

/** A piece of a page that is never split. */
export interface Block {
  content: Html;
  height: number;
  /** A heading row, printed before the first block of its group on each page. */
  groupHeader?: Block;
}

export interface Section {
  title: string | null;
  /** Makes the blocks table rows, under this header on each page. */
  tableHeader?: Block;
  blocks: Block[];
  /** The height that must be free below the title for the section to start on a page. */
  minStartHeight?: number;
}

export const TITLE = { fontSize: 11, lineHeight: 15, marginTop: 13, marginBottom: 4 };
// A short table moves to the next page whole.
const MIN_START_HEIGHT = 110;

export function measureBlocks(blocks: readonly Block[]): number {
  const groupHeaders = new Set(blocks.map((block) => block.groupHeader));
  return sumBy([...blocks, ...groupHeaders], (block) => block?.height ?? 0);
}

/** Returns the height of a section without its blocks. */
export function measureHeading({ title, tableHeader }: Section, width: number): number {
  const titleHeight =
    title === null
      ? 0
      : estimateLineCount(title, width, TITLE.fontSize) * TITLE.lineHeight +
        TITLE.marginTop +
        TITLE.marginBottom;
  return titleHeight + (tableHeader?.height ?? 0);
}

export function countFittingBlocks(blocks: readonly Block[], maxHeight: number): number {
  let height = 0;
  const overflowIndex = blocks.findIndex((block, index) => {
    const isGroupStart = block.groupHeader !== blocks[index - 1]?.groupHeader;
    height += block.height + (isGroupStart ? (block.groupHeader?.height ?? 0) : 0);
    return height > maxHeight;
  });
  return overflowIndex === -1 ? blocks.length : overflowIndex;
}

/** Returns the blocks that fit, less one if a single block would be left for the next page. */
function takePageBlocks(blocks: readonly Block[], maxHeight: number): Block[] {
  const fittingCount = countFittingBlocks(blocks, maxHeight);
  const blockCount = fittingCount === blocks.length - 1 ? fittingCount - 1 : fittingCount;
  return blocks.slice(0, Math.max(1, blockCount));
}

function renderSection({ title, tableHeader, blocks }: Section): Html {
  const contents = blocks.map(({ content, groupHeader }, index) =>
    groupHeader && groupHeader !== blocks[index - 1]?.groupHeader
      ? [groupHeader.content, content]
      : content,
  );
  const body = tableHeader
    ? html`<table><thead>${tableHeader.content}</thead><tbody>${contents}</tbody></table>`
    : contents;
  return html`${title !== null && html`<h2>${title}</h2>`}${body}`;
}

/** Returns each page's content. iOS neither repeats table headers nor keeps rows whole itself. */
export function paginateSections(sections: readonly Section[], { width, height }: Size): Html[][] {
  let page: Html[] = [];
  const pages = [page];
  let freeHeight = height;

  for (const section of sections) {
    let rest = section;
    while (rest.blocks.length > 0) {
      const availableHeight = freeHeight - measureHeading(rest, width);
      const startHeight =
        rest.minStartHeight ??
        measureBlocks(rest.blocks.slice(0, countFittingBlocks(rest.blocks, MIN_START_HEIGHT) + 2));
      if (page.length > 0 && startHeight > availableHeight) {
        page = [];
        pages.push(page);
        freeHeight = height;
        continue;
      }
      const blocks = takePageBlocks(rest.blocks, availableHeight);
      page.push(renderSection({ ...rest, blocks }));
      freeHeight = availableHeight - measureBlocks(blocks);
      rest = {
        ...section,
        title: section.title && t('report.continued', { title: section.title }),
        blocks: rest.blocks.slice(blocks.length),
        minStartHeight: Infinity,
      };
    }
  }
  return pages;
}
