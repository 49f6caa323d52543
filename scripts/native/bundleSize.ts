import type { BundleModule, ReleaseBundle } from './releaseBundle';

const MAX_CODE_BYTES = 4_300_000;

/** Cities, place and language names, and translations. */
const DATA_PATH_PATTERN = /^(contract\/data|mobile\/src\/i18n\/locales)\//;
const APP_PATH_PATTERN = /^(contract|mobile)\//;

function sumSizes(modules: BundleModule[], pathPattern: RegExp): number {
  return modules
    .filter(module => pathPattern.test(module.path))
    .reduce((total, module) => total + module.sizeBytes, 0);
}

function formatMegabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

export function describeBundleSize({
  sizeBytes,
  modules,
}: ReleaseBundle): string {
  const dataBytes = sumSizes(modules, DATA_PATH_PATTERN);
  const libraryBytes = sizeBytes - sumSizes(modules, APP_PATH_PATTERN);
  const codeBytes = sizeBytes - dataBytes;
  const verdict = codeBytes <= MAX_CODE_BYTES ? 'within' : 'OVER';
  return (
    `${formatMegabytes(codeBytes)} of code, ${verdict} the limit of ${formatMegabytes(MAX_CODE_BYTES)} ` +
    `(libraries: ${formatMegabytes(libraryBytes)}), plus ${formatMegabytes(dataBytes)} of city and language data`
  );
}
