import { CURRENCY_CODES } from './currencies';

export type NumberKind = 'money' | 'rate' | 'integer';

type ParseError =
  'required' | 'negative' | 'notANumber' | 'moneyDecimals' | 'rateDecimals' | 'notAnInteger';

type ParseResult = { value: number; error: null } | { value: null; error: ParseError };

const CURRENCY_SIGN = `(?:[a-z]{0,2}[$¢£¥฿₠-₿]|kr\\.?|fr\\.?|rs\\.?|zł|kč|ft|lei|rp|rm|r|${CURRENCY_CODES.join('|')})`;
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY_SIGN}|${CURRENCY_SIGN}$`, 'iu');
const PERCENT_AFFIX = /^%|%$/;
// Inner groups of two digits are the Indian system: 12,34,567.
const GROUPED_DIGITS = /^[1-9]\d{0,2}([,.' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const AMBIGUOUS_GROUP = /^[1-9]\d{0,2}[,.]\d{3}$/;
const DIGITS = /^\d*$/;

const decimalMarkCache = new Map<string, '.' | ','>();

export function getDecimalMark(locale: string): '.' | ',' {
  const mark =
    decimalMarkCache.get(locale) ?? ((0.5).toLocaleString(locale).includes(',') ? ',' : '.');
  decimalMarkCache.set(locale, mark);
  return mark;
}

function normalizeText(text: string, kind: NumberKind): string {
  return (
    text
      .normalize('NFKC')
      // Arabic and Persian keypads: both digit blocks start at a multiple of 16.
      .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/٫/g, '.')
      .replace(/[’٬]/g, "'")
      .trim()
      .replace(kind === 'money' ? CURRENCY_AFFIX : PERCENT_AFFIX, '')
      .trim()
  );
}

/** Returns the index of the decimal mark in `text`, or `text.length` if it has none. */
function findDecimalIndex(text: string, kind: NumberKind, locale: string): number {
  const markIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (markIndex === -1) return text.length;
  if (kind === 'rate') return markIndex;
  if (AMBIGUOUS_GROUP.test(text) && text[markIndex] === getDecimalMark(locale)) return markIndex;
  return GROUPED_DIGITS.test(text) ? text.length : markIndex;
}

function findPrecisionError(fraction: string, kind: NumberKind): ParseError | null {
  const significantDigitCount = fraction.replace(/0+$/, '').length;
  if (kind === 'rate') return significantDigitCount > 3 ? 'rateDecimals' : null;
  // Trailing zeros count in the other kinds: "5.000" may mean five thousand.
  if (kind === 'money') return fraction.length > 2 ? 'moneyDecimals' : null;
  return significantDigitCount > 0 || fraction.length > 2 ? 'notAnInteger' : null;
}

export function parseNumber(rawText: string, kind: NumberKind, locale: string): ParseResult {
  if (rawText.trim() === '') return { value: null, error: 'required' };
  const text = normalizeText(rawText, kind);
  if (/^[-−]/.test(text)) return { value: null, error: 'negative' };

  const decimalIndex = findDecimalIndex(text, kind, locale);
  const integerPart = text.slice(0, decimalIndex);
  const fraction = text.slice(decimalIndex + 1);
  const isIntegerPartValid =
    DIGITS.test(integerPart) ||
    (kind !== 'rate' &&
      GROUPED_DIGITS.test(integerPart) &&
      GROUPED_DIGITS.exec(integerPart)?.[1] !== text[decimalIndex]);
  if (!isIntegerPartValid || !DIGITS.test(fraction) || integerPart + fraction === '') {
    return { value: null, error: 'notANumber' };
  }

  const error = findPrecisionError(fraction, kind);
  if (error) return { value: null, error };
  return { value: Number(`0${integerPart.replace(/\D/g, '')}.${fraction}`), error: null };
}
