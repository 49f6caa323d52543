import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAutolinking, listNativePackages } from './native/autolinking';
import { checkBundleContents } from './native/bundleContents';
import { checkBundleSize, describeBundleSize } from './native/bundleSize';
import { checkCodegen } from './native/codegen';
import { PLATFORMS } from './native/reactNativeCli';
import { buildReleaseBundle, compileWithHermes } from './native/releaseBundle';

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'homefolk-native-'));

try {
  const packageNames = listNativePackages();
  await checkAutolinking(packageNames);
  await checkCodegen(packageNames, outputDirectory);
  console.log(
    `Autolinking and codegen pass for ${packageNames.length} native packages`,
  );

  for (const platform of PLATFORMS) {
    const bundle = await buildReleaseBundle(platform, outputDirectory);
    checkBundleContents(bundle);
    await compileWithHermes(bundle);
    console.log(`${platform}: ${describeBundleSize(bundle)}`);
    checkBundleSize(bundle);
  }
} finally {
  await rm(outputDirectory, { recursive: true });
}
