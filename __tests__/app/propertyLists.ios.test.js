import { parse } from 'plist';
import {
  ADAPTER_SOURCE,
  findInAdapters,
  readText,
} from './support/nativeProject.js';

const createItemMatcher = item => expect.arrayContaining([item]);
const SENTENCE = expect.stringMatching(/^.{40,}\.$/);
// For each call in the adapters: its entries in Info.plist, and its handler in the Podfile.
const REQUIREMENTS = {
  'IOS.CAMERA': [{ NSCameraUsageDescription: SENTENCE }, 'Camera'],
  'IOS.LOCATION_WHEN_IN_USE': [
    { NSLocationWhenInUseUsageDescription: SENTENCE },
    'LocationWhenInUse',
  ],
  'IOS.LOCATION_ALWAYS': [
    { NSLocationAlwaysAndWhenInUseUsageDescription: SENTENCE },
    'LocationAlways',
  ],
  "purposeKey: 'PatrolCheckIn'": [
    {
      NSLocationTemporaryUsageDescriptionDictionary: {
        PatrolCheckIn: SENTENCE,
      },
    },
    'LocationAccuracy',
  ],
  requestNotifications: [{}, 'Notifications'],
  launchImageLibrary: [{ NSPhotoLibraryUsageDescription: SENTENCE }],
  requestAuthorization: [
    {
      NSHealthShareUsageDescription: SENTENCE,
      NSHealthUpdateUsageDescription: SENTENCE,
    },
  ],
  enableBackgroundLocationUpdates: [
    { UIBackgroundModes: createItemMatcher('location') },
  ],
  'BackgroundFetch.configure': [
    {
      UIBackgroundModes: createItemMatcher('fetch'),
      BGTaskSchedulerPermittedIdentifiers: createItemMatcher(
        'com.transistorsoft.fetch',
      ),
    },
  ],
};

const readPropertyList = name => parse(readText(`ios/EstateCrew/${name}`));
const info = readPropertyList('Info.plist');
const xcodeProject = readText('ios/EstateCrew.xcodeproj/project.pbxproj');
const countSettings = setting => xcodeProject.split(setting).length - 1;

const readStrings = language =>
  Object.fromEntries(
    [
      ...readText(
        `ios/EstateCrew/${language}.lproj/InfoPlist.strings`,
      ).matchAll(/^"(\w+)" = "([^"]+)";$/gm),
    ].map(match => match.slice(1)),
  );

test('the requirements cover every permission that the adapters name', () => {
  expect(Object.keys(REQUIREMENTS)).toEqual(
    expect.arrayContaining(findInAdapters(/(IOS\.[A-Z_]+|purposeKey: '\w+')/g)),
  );
});

test.each(Object.keys(REQUIREMENTS))('%s is declared', usage => {
  const [entries, ...handlers] = REQUIREMENTS[usage];
  expect(ADAPTER_SOURCE.includes(usage)).toBe(true);
  expect(info).toMatchObject(entries);
  const [, handlerList] = readText('ios/Podfile').match(
    /^setup_permissions\((.*?)\)/ms,
  );
  expect(handlerList.match(/\w+/g)).toEqual(expect.arrayContaining(handlers));
});

test('each permission text is in English and in Chinese', () => {
  const texts = {
    ...Object.fromEntries(
      Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')),
    ),
    ...info.NSLocationTemporaryUsageDescriptionDictionary,
  };
  expect(readStrings('en')).toEqual(texts);
  expect(readStrings('zh-Hans')).toEqual(
    Object.fromEntries(
      Object.keys(texts).map(key => [key, expect.stringMatching(/。$/)]),
    ),
  );
});

test('both configurations have the HealthKit entitlement alone, and the version of package.json', () => {
  expect(readPropertyList('EstateCrew.entitlements')).toEqual({
    'com.apple.developer.healthkit': true,
  });
  expect(
    countSettings(
      'CODE_SIGN_ENTITLEMENTS = EstateCrew/EstateCrew.entitlements;',
    ),
  ).toBe(2);
  expect(
    countSettings(
      `MARKETING_VERSION = ${JSON.parse(readText('package.json')).version};`,
    ),
  ).toBe(2);
});

test('transport security is on, and the icon font is registered', () => {
  expect(info).toMatchObject({
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    UIAppFonts: ['Ionicons.ttf'],
  });
});

test('the privacy manifest is bundled, and declares the APIs and data in use without tracking', () => {
  const privacy = readPropertyList('PrivacyInfo.xcprivacy');
  expect(xcodeProject).toContain('/* PrivacyInfo.xcprivacy in Resources */,');
  expect(privacy.NSPrivacyTracking).toBe(false);
  for (const category of [
    'DiskSpace',
    'FileTimestamp',
    'SystemBootTime',
    'UserDefaults',
  ]) {
    expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: [expect.any(String)],
    });
  }
  for (const type of [
    'Name',
    'PhoneNumber',
    'EmailAddress',
    'PreciseLocation',
    'Fitness',
    'PhotosorVideos',
    'OtherFinancialInfo',
  ]) {
    expect(privacy.NSPrivacyCollectedDataTypes).toContainEqual({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: [
        'NSPrivacyCollectedDataTypePurposeAppFunctionality',
      ],
    });
  }
});

test('the patched geolocation library enables background updates on its first watch', () => {
  const source = readText(
    'node_modules/@react-native-community/geolocation/ios/RNCGeolocation.mm',
  );
  expect(source).toContain('options[@"enableBackgroundLocationUpdates"]');
  const [method] = source.match(/^- \(void\)beginLocationUpdates.*?^}/ms);
  expect(method).toMatch(
    /\[CLLocationManager new\].*\[self enableBackgroundLocationUpdates\].*pausesLocationUpdatesAutomatically = NO/s,
  );
});
