// Runs the checks of the phone builds that need neither Apple's nor Google's SDK.
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import {
  findManifestConflicts,
  readLibraryManifests,
} from './manifestConflicts.js';
import { listExternalDependencies } from './nativeDependencies.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = 'build/native';
const REVIEWED_DEPENDENCIES_PATH = 'scripts/reviewedDependencies.json';
const CLI_SCRIPT = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMES_COMPILERS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runProgram = (program, ...programArguments) =>
  execFileSync(program, programArguments, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
const runScript = (...scriptArguments) =>
  runProgram(process.execPath, ...scriptArguments);
const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));

function assertEmpty(items, description) {
  assert(items.length === 0, `${description}: ${items.join(', ')}`);
}

/** Returns the paths of the bundle's modules. */
function buildBundle(platform, bundlePath) {
  runScript(
    CLI_SCRIPT,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  return readJson(`${bundlePath}.map`).sources.map(source =>
    path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
}

/** Returns the bytecode's size in bytes. */
function compileBundle(bundlePath) {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`;
  runProgram(
    compilerPath,
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  );
  return statSync(`${bundlePath}.hbc`).size;
}

const hasNativeCode = (name, platform) =>
  platform === 'ios'
    ? readdirSync(`node_modules/${name}`).some(fileName =>
        fileName.endsWith('.podspec'),
      )
    : ['build.gradle', 'build.gradle.kts'].some(fileName =>
        existsSync(`node_modules/${name}/android/${fileName}`),
      );

/** The packages with native code among the app's dependencies and those that the bundle reaches through them. */
function listNativePackages(platform, modulePaths) {
  const bundledNames = modulePaths.flatMap(
    modulePath =>
      modulePath.match(/^node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? [],
  );
  return [
    ...new Set([
      ...Object.keys(readJson('package.json').dependencies),
      ...bundledNames,
    ]),
  ].filter(name => name !== 'react-native' && hasNativeCode(name, platform));
}

/** Returns the names of the specifications that were generated. */
function generateSpecifications(platform, packageNames) {
  const outputPath = `${OUTPUT_DIRECTORY}/${platform}-codegen`;
  runScript(
    CODEGEN_SCRIPT,
    `--path=${ROOT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputPath}`,
  );
  const generatedPaths = readdirSync(outputPath, { recursive: true });
  const names = packageNames
    .flatMap(
      name => readJson(`node_modules/${name}/package.json`).codegenConfig ?? [],
    )
    .flatMap(config => config.libraries ?? config)
    .filter(({ includesGeneratedCode }) => !includesGeneratedCode)
    .map(({ name }) => name);
  assertEmpty(
    names.filter(
      name =>
        !generatedPaths.some(generatedPath => generatedPath.includes(name)),
    ),
    `${platform} codegen wrote nothing for`,
  );
  return names;
}

function checkLibraries(packageNames) {
  try {
    assert.deepStrictEqual(
      listExternalDependencies(packageNames),
      readJson(REVIEWED_DEPENDENCIES_PATH),
    );
  } catch (error) {
    assert.fail(
      `the external dependencies differ from ${REVIEWED_DEPENDENCIES_PATH}; review them as docs/phone-builds.md describes\n${error.message}`,
    );
  }
  const [, minSdkVersion] = readFileSync('android/build.gradle', 'utf8').match(
    /minSdkVersion = (\d+)/,
  );
  assertEmpty(
    findManifestConflicts(
      readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8'),
      readLibraryManifests(packageNames),
      Number(minSdkVersion),
    ),
    'the Android manifests conflict',
  );
}

process.chdir(ROOT_DIRECTORY);
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const { dependencies: linkedPackages } = JSON.parse(
  runScript(CLI_SCRIPT, 'config'),
);
checkLibraries(Object.keys(linkedPackages));

for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const modulePaths = buildBundle(platform, bundlePath);
  assertEmpty(
    modulePaths.filter(modulePath =>
      /^(dev|web|backend|__tests__)\//.test(modulePath),
    ),
    `the ${platform} bundle holds modules that must not ship`,
  );
  const nativePackages = listNativePackages(platform, modulePaths);
  assertEmpty(
    nativePackages.filter(name => !linkedPackages[name]?.platforms[platform]),
    `${platform} autolinking misses`,
  );
  const byteCount = compileBundle(bundlePath);
  const specifications = generateSpecifications(platform, nativePackages);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${(byteCount / 2 ** 20).toFixed(1)} MiB of bytecode, ${nativePackages.length} native packages linked, ${specifications.length} specifications generated`,
  );
}
