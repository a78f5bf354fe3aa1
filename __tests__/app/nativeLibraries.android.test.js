import {
  findManifestConflicts,
  readLibraryManifests,
} from '../../scripts/manifestConflicts.js';
import {
  listExternalDependencies,
  parseGradleDependencies,
  parsePodDependencies,
} from '../../scripts/nativeDependencies.js';
import { readText } from './support/nativeProject.js';

const APP_MANIFEST = readText('android/app/src/main/AndroidManifest.xml');
const UNMARKED_MANIFEST = APP_MANIFEST.replace(/tools:replace="[^"]*"/g, '');

const findConflicts = (appManifest, ...bodies) =>
  findManifestConflicts(
    appManifest,
    Object.fromEntries(
      bodies.map((body, index) => [
        `library${index}`,
        `<manifest>${body}</manifest>`,
      ]),
    ),
    26,
  );

test('tools:replace overrides a library that enables backups and right-to-left layout', () => {
  const body =
    '<application android:allowBackup="true" android:supportsRtl="true" android:label="@string/app_name" />';
  expect(findConflicts(APP_MANIFEST, body)).toEqual([]);
  expect(findConflicts(UNMARKED_MANIFEST, body)).toEqual([
    'application android:allowBackup is false in app and true in library0',
    'application android:supportsRtl is false in app and true in library0',
  ]);
});

test('conflicts are found between libraries, in minSdkVersion and inside an archive', () => {
  expect(
    findConflicts(
      APP_MANIFEST,
      '<application android:largeHeap="true" />',
      '<uses-sdk android:minSdkVersion="28" /><application android:largeHeap="false" />',
    ),
  ).toEqual([
    'minSdkVersion is 26 in app and 28 in library1',
    'application android:largeHeap is true in library0 and false in library1',
  ]);
  expect(
    findManifestConflicts(
      UNMARKED_MANIFEST,
      readLibraryManifests(['@notifee/react-native']),
      26,
    ),
  ).toEqual([
    expect.stringMatching(/is location in app and shortService in .*\.aar$/),
  ]);
});

test('each notation of an external dependency is listed', () => {
  expect(
    parseGradleDependencies(`
      compileSdkVersion 36
      implementation 'androidx.core:core:1.3.1'
      implementation project(':other')
      testImplementation 'junit:junit:4.13.2'
      // implementation 'org.example:commented:1'
      api("org.example:first:1") // It's current.
      releaseImplementation group: 'org.example', name: 'second', version: '2'
      implementation libs.third
    `),
  ).toEqual(['org.example:first:1', 'org.example:second:2', 'libs.third']);
  expect(
    parsePodDependencies(
      `
      s.dependency "React-Core"
      s.dependency 'Local/Generated'
      # s.dependency 'Commented'
      s.ios.dependency 'ReactiveSwift', '~> 7.0'
      s.vendored_frameworks = "Binary.xcframework"
    `,
      ['Local'],
    ),
  ).toEqual(['ReactiveSwift ~> 7.0', 'Binary.xcframework']);
});

test('the manual names every reviewed dependency', () => {
  const manual = readText('docs/phone-builds.md');
  const names = Object.values(
    JSON.parse(readText('scripts/reviewedDependencies.json')),
  )
    .flat()
    .map(
      dependency =>
        dependency.split(':')[1] ?? dependency.split(' ')[0].split('/').at(-1),
    );
  expect(names.filter(name => !manual.includes(name))).toEqual([]);
});

test('the patched compressor neither declares nor imports an MP3 library', () => {
  expect(
    Object.values(listExternalDependencies(['react-native-compressor'])),
  ).toEqual([['org.mp4parser:isoparser:1.9.56']]);
  expect(
    readText(
      'node_modules/react-native-compressor/android/src/main/java/com/reactnativecompressor/Audio/AudioCompressor.kt',
    ),
  ).not.toMatch(/androidlame|javazoom/);
});
