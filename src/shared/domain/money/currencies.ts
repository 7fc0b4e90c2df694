const REGIONS_BY_CURRENCY: Record<string, string> = {
  USD: 'US EC PR SV',
  EUR: 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK',
  GBP: 'GB',
  AED: 'AE',
  AUD: 'AU',
  BRL: 'BR',
  CAD: 'CA',
  CHF: 'CH LI',
  CNY: 'CN',
  CZK: 'CZ',
  DKK: 'DK',
  HKD: 'HK',
  HUF: 'HU',
  IDR: 'ID',
  ILS: 'IL',
  INR: 'IN',
  JPY: 'JP',
  KES: 'KE',
  KRW: 'KR',
  MXN: 'MX',
  MYR: 'MY',
  NGN: 'NG',
  NOK: 'NO',
  NZD: 'NZ',
  PHP: 'PH',
  PLN: 'PL',
  RON: 'RO',
  SEK: 'SE',
  SGD: 'SG',
  THB: 'TH',
  TRY: 'TR',
  ZAR: 'ZA',
};

export const CURRENCY_CODES: readonly string[] = Object.keys(REGIONS_BY_CURRENCY);

export function getRegionCurrency(regionCode: string | null): string {
  const match = Object.entries(REGIONS_BY_CURRENCY).find(([, regionCodes]) =>
    regionCodes.split(' ').some((code) => code === regionCode),
  );
  return match?.[0] ?? 'USD';
}
