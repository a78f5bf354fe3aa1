import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';

const COMPONENT_TAGS = [
  'activity',
  'activity-alias',
  'meta-data',
  'provider',
  'receiver',
  'service',
];
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
});

const listFiles = (directory, pattern, options) =>
  (existsSync(directory) ? readdirSync(directory, options) : [])
    .filter(fileName => pattern.test(fileName))
    .map(fileName => `${directory}/${fileName}`);

function readManifest(filePath) {
  const bytes = readFileSync(filePath);
  return strFromU8(
    filePath.endsWith('.aar') ? unzipSync(bytes)['AndroidManifest.xml'] : bytes,
  );
}

/** The manifest texts of `packageNames` and of the archives that they ship, by path. */
export const readLibraryManifests = packageNames =>
  Object.fromEntries(
    packageNames
      .flatMap(name => [
        ...listFiles(
          `node_modules/${name}/android/src/main`,
          /^AndroidManifest.*\.xml$/,
        ),
        ...listFiles(`node_modules/${name}/android/libs`, /\.aar$/, {
          recursive: true,
        }),
      ])
      .map(filePath => [filePath, readManifest(filePath)]),
  );

/** The elements that the manifest merger matches across manifests, as `[key, attributes]`. */
function listElements(text) {
  const { manifest } = parser.parse(text);
  const application = manifest.application || {};
  const listChildren = (parent, tag) =>
    [parent[tag] ?? []]
      .flat()
      .map(element => [
        `${tag} ${element['android:name'].replace(/^\./, `${manifest.package ?? ''}.`)}`,
        element,
      ]);
  return [
    ['application', application],
    ...['permission', 'uses-permission'].flatMap(tag =>
      listChildren(manifest, tag),
    ),
    ...COMPONENT_TAGS.flatMap(tag => listChildren(application, tag)),
  ];
}

const overridesAttribute = (element = {}, attribute) =>
  ['remove', 'replace'].includes(element['tools:node']) ||
  ['tools:replace', 'tools:remove'].some(marker =>
    element[marker]?.split(/\s*,\s*/).includes(attribute),
  );

/**
 * Describes what would fail Android's manifest merger: an attribute with two values that `appManifest`
 * does not override, or a library above `minSdkVersion`. `libraryManifests` holds texts by source name.
 */
export function findManifestConflicts(
  appManifest,
  libraryManifests,
  minSdkVersion,
) {
  const appElements = new Map(listElements(appManifest));
  const firstDeclarations = new Map();
  const conflicts = [];
  for (const [source, text] of Object.entries({
    app: appManifest,
    ...libraryManifests,
  })) {
    const requiredSdk =
      parser.parse(text).manifest['uses-sdk']?.['android:minSdkVersion'];
    if (Number(requiredSdk) > minSdkVersion) {
      conflicts.push(
        `minSdkVersion is ${minSdkVersion} in app and ${requiredSdk} in ${source}`,
      );
    }
    for (const [key, element] of listElements(text)) {
      for (const [attribute, value] of Object.entries(element)) {
        if (
          attribute.startsWith('android:') &&
          !overridesAttribute(appElements.get(key), attribute)
        ) {
          const name = `${key} ${attribute}`;
          const first = firstDeclarations.get(name) ?? { source, value };
          firstDeclarations.set(name, first);
          if (first.value !== value) {
            conflicts.push(
              `${name} is ${first.value} in ${first.source} and ${value} in ${source}`,
            );
          }
        }
      }
    }
  }
  return conflicts;
}
