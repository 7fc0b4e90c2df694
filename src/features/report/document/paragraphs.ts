import { html } from './html';
import type { Block } from './paginate';
import { estimateHeight } from './textMetrics';

export const NOTE_SPACING = { margin: 5, padding: 4, inset: 8 };
export const PARAGRAPH_MARGIN = 4;

export function createParagraph(text: string, width: number, lead = ''): Block {
  return {
    content: html`<p><b>${lead}</b> ${text}</p>`,
    height: estimateHeight(`${lead} ${text}`, width) + PARAGRAPH_MARGIN,
  };
}

/** A paragraph set off by a rule at its left, which also shows in black and white. */
export function createNote(text: string, width: number, lead = ''): Block {
  const { margin, padding, inset } = NOTE_SPACING;
  return {
    content: html`<p class="note"><b>${lead}</b> ${text}</p>`,
    height: estimateHeight(`${lead} ${text}`, width - 3 * inset) + margin + 2 * padding,
  };
}
