import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { PACKAGES_DIRECTORY } from './paths';
import { PLATFORMS, runReactNativeCli } from './reactNativeCli';

interface PackageManifest {
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

/** Returns the name of the spec that an app's build generates for `packageName`, if it has one. */
function findSpecName(packageName: string): string | undefined {
  const manifestPath = path.join(
    PACKAGES_DIRECTORY,
    packageName,
    'package.json',
  );
  const { codegenConfig }: PackageManifest = JSON.parse(
    readFileSync(manifestPath, 'utf8'),
  );
  return codegenConfig?.includesGeneratedCode ? undefined : codegenConfig?.name;
}

export async function checkCodegen(
  packageNames: string[],
  outputDirectory: string,
): Promise<void> {
  const specNames = packageNames.flatMap(name => findSpecName(name) ?? []);
  for (const platform of PLATFORMS) {
    const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
    await runReactNativeCli([
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${codegenDirectory}`,
    ]);
    const fileNames = readdirSync(codegenDirectory, {
      recursive: true,
      withFileTypes: true,
    }).map(entry => entry.name);
    for (const specName of specNames) {
      assert(
        fileNames.includes(`${specName}.h`),
        `Codegen did not generate ${specName}.h for ${platform}`,
      );
    }
  }
}
