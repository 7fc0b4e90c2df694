import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|__tests__|scripts)\//;

function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} holds no Hermes bytecode`);

  const bundlePath = path.join(directory, fileName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes('/src/shell/AppRoot.tsx')) {
    throw new Error(`${bundlePath}.map does not list /src/shell/AppRoot.tsx`);
  }

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${developmentSources.join(', ')}`);
  }

  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle is ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${sources.length} sources, none from dev/`,
  );
}

['ios', 'android'].forEach(checkBundle);
