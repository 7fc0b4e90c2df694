export const FONT_SIZE = 8.5;
export const LINE_HEIGHT = 12;

// Upper bounds, in ems, for bold Manrope and the system fonts that stand in for it.
const WIDTH_CLASSES: [RegExp, number][] = [
  [/[\s.,:;'’·!|ijlI]/, 0.3],
  [/[frt()-]/, 0.46],
  [/[mwMW@%]/, 1.02],
  [/[a-z0-9$]/, 0.63],
  [/[!-~€£¥₹]/, 0.78],
];
const MAX_CHARACTER_WIDTH = 1.1;

const widthCache: number[] = [];

function getCharacterWidth(charCode: number): number {
  widthCache[charCode] ??=
    WIDTH_CLASSES.find(([pattern]) => pattern.test(String.fromCharCode(charCode)))?.[1] ??
    MAX_CHARACTER_WIDTH;
  return widthCache[charCode];
}

/** The report has no script to measure with, so it reserves space from this overestimate. */
export function estimateWidth(text: string, fontSize = FONT_SIZE): number {
  let emWidth = 0;
  for (let index = 0; index < text.length; index += 1) {
    emWidth += getCharacterWidth(text.charCodeAt(index));
  }
  return emWidth * fontSize;
}

export function estimateLineCount(text: string, maxWidth: number, fontSize = FONT_SIZE): number {
  if (text.length * MAX_CHARACTER_WIDTH * fontSize <= maxWidth) return 1;
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = estimateWidth(word, fontSize);
    if (lineWidth > 0 && lineWidth + wordWidth > maxWidth) {
      lineCount += 1;
      lineWidth = 0;
    }
    lineWidth += wordWidth;
    // A word longer than the line breaks anywhere, wasting at most one character's width.
    for (; lineWidth > maxWidth; lineWidth -= maxWidth - fontSize) lineCount += 1;
    lineWidth += estimateWidth(' ', fontSize);
  }
  return lineCount;
}

export function estimateHeight(text: string, maxWidth: number): number {
  return estimateLineCount(text, maxWidth) * LINE_HEIGHT;
}
