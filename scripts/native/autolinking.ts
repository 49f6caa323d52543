import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import mobilePackage from '../../mobile/package.json';
import { PACKAGES_DIRECTORY } from './paths';
import { PLATFORMS, runReactNativeCli, type Platform } from './reactNativeCli';

interface CliConfig {
  project: Partial<Record<Platform, object | null>>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function hasNativeCode(packageName: string): boolean {
  const directory = path.join(PACKAGES_DIRECTORY, packageName);
  // The Gradle files and the Podfile expect each package in the workspace root.
  assert(
    existsSync(directory),
    `${packageName} is not hoisted to node_modules`,
  );
  return readdirSync(directory).some(fileName => fileName.endsWith('.podspec'));
}

export function listNativePackages(): string[] {
  return Object.keys(mobilePackage.dependencies)
    .filter(packageName => packageName !== 'react-native')
    .filter(hasNativeCode);
}

export async function checkAutolinking(packageNames: string[]): Promise<void> {
  const config: CliConfig = JSON.parse(await runReactNativeCli(['config']));
  for (const platform of PLATFORMS) {
    assert(config.project[platform], `The ${platform} project was not found`);
    for (const packageName of packageNames) {
      assert(
        config.dependencies[packageName]?.platforms[platform],
        `${packageName} is not autolinked on ${platform}`,
      );
    }
  }
}
