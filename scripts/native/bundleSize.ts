import assert from 'node:assert/strict';
import type { BundleModule, ReleaseBundle } from './releaseBundle';

export const MAX_CODE_BYTES = 4_300_000;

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

export function getCodeBytes({ sizeBytes, modules }: ReleaseBundle): number {
  return sizeBytes - sumSizes(modules, DATA_PATH_PATTERN);
}

export function describeBundleSize(bundle: ReleaseBundle): string {
  const { sizeBytes, modules } = bundle;
  const codeBytes = getCodeBytes(bundle);
  const libraryBytes = sizeBytes - sumSizes(modules, APP_PATH_PATTERN);
  return (
    `${formatMegabytes(codeBytes)} of code (libraries: ${formatMegabytes(libraryBytes)}), ` +
    `plus ${formatMegabytes(sizeBytes - codeBytes)} of city and language data`
  );
}

export function checkBundleSize(bundle: ReleaseBundle): void {
  const codeBytes = getCodeBytes(bundle);
  assert(
    codeBytes <= MAX_CODE_BYTES,
    `The release bundle has ${codeBytes} bytes of code, over the limit of ${MAX_CODE_BYTES}`,
  );
}
