import { existsSync, readdirSync, readFileSync } from 'node:fs';

const PLATFORM_ARTIFACT =
  /^(androidx|com\.android|com\.google\.android|com\.facebook|org\.jetbrains)\./;
const PLATFORM_POD = /^(React|React-.*|ReactCommon|ReactCodegen|RCT.*|Yoga)$/;
const GRADLE_DECLARATION =
  /^\s*(?:implementation|api|compile|runtimeOnly|(?:debug|release)(?:Implementation|Api|RuntimeOnly))[ (](.*)$/gm;
const GRADLE_PROJECT = /^\s*(project|findProject|rootProject)\b/;
const POD_DECLARATION = /^[^#\n]*\.(?:dependency|vendored_\w+)\b([^#\n]*)/gm;

const listStrings = text =>
  [...text.matchAll(/"([^"]*)"|'([^']*)'/g)].map(match => match[1] ?? match[2]);

/** The Maven coordinates outside the platform's groups. A declaration without a string is returned as written. */
export const parseGradleDependencies = source =>
  [...source.matchAll(GRADLE_DECLARATION)]
    .map(([, declaration]) => declaration.replace(/\s\/\/.*/, ''))
    .filter(declaration => !GRADLE_PROJECT.test(declaration))
    .map(declaration => listStrings(declaration).join(':') || declaration)
    .filter(coordinate => !PLATFORM_ARTIFACT.test(coordinate));

/** The pods and vendored binaries that belong neither to React Native nor to `localPodNames`. */
export const parsePodDependencies = (source, localPodNames) =>
  [...source.matchAll(POD_DECLARATION)]
    .map(([, declaration]) => listStrings(declaration).join(' ') || declaration)
    .filter(dependency => {
      const [podName] = dependency.split(/[ /]/);
      return !PLATFORM_POD.test(podName) && !localPodNames.includes(podName);
    });

const readSources = (directory, namePattern) =>
  (existsSync(directory) ? readdirSync(directory) : [])
    .filter(fileName => namePattern.test(fileName))
    .map(fileName => readFileSync(`${directory}/${fileName}`, 'utf8'))
    .join('\n');

/** Maps `name@version` of each of `packageNames` to the external artifacts and pods that it declares, if any. */
export function listExternalDependencies(packageNames) {
  const readPodspecs = name =>
    readSources(`node_modules/${name}`, /\.podspec$/);
  const localPodNames = packageNames.flatMap(name =>
    [...readPodspecs(name).matchAll(/\.name\s*=\s*["'](.+?)["']/g)].map(
      ([, podName]) => podName,
    ),
  );
  return Object.fromEntries(
    packageNames.flatMap(name => {
      const { version } = JSON.parse(
        readFileSync(`node_modules/${name}/package.json`, 'utf8'),
      );
      const dependencies = new Set([
        ...parseGradleDependencies(
          readSources(`node_modules/${name}/android`, /.\.gradle(\.kts)?$/),
        ),
        ...parsePodDependencies(readPodspecs(name), localPodNames),
      ]);
      return dependencies.size > 0
        ? [[`${name}@${version}`, [...dependencies]]]
        : [];
    }),
  );
}
