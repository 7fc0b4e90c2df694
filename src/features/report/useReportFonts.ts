import { Asset } from 'expo-asset';
import { useEffect, useState } from 'react';

import { fonts } from '@/shared/ui/theme';
import { fontAssets } from '@/shared/ui/theme/fontAssets';

import type { EmbeddedFont } from './document/styles';
import { readBase64 } from './readBase64';

async function loadFont(family: keyof typeof fontAssets, weight: number): Promise<EmbeddedFont> {
  // For a bundled asset this copies it into the cache; it makes no network request.
  const asset = await Asset.fromModule(fontAssets[family]).downloadAsync();
  return { weight, base64: await readBase64(asset.localUri ?? asset.uri) };
}

/** Returns null while loading. If loading fails, the report prints in the system font. */
export function useReportFonts(): EmbeddedFont[] | null {
  const [loadedFonts, setLoadedFonts] = useState<EmbeddedFont[] | null>(null);
  useEffect(() => {
    Promise.all([loadFont(fonts.regular, 400), loadFont(fonts.bold, 700)]).then(
      setLoadedFonts,
      () => setLoadedFonts([]),
    );
  }, []);
  return loadedFonts;
}
