import { existsSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import {
  ADAPTER_SOURCE,
  findInAdapters,
  readText,
} from './support/nativeProject.js';

const MAIN_DIRECTORY = 'android/app/src/main';
const PERMISSIONS_BY_USAGE = {
  'socket.io-client': ['INTERNET'],
  'NetInfo.addEventListener': ['ACCESS_NETWORK_STATE'],
  'Geolocation.watchPosition': ['ACCESS_FINE_LOCATION'],
  asForegroundService: ['FOREGROUND_SERVICE'],
  requestNotifications: ['POST_NOTIFICATIONS'],
  SET_EXACT: ['SCHEDULE_EXACT_ALARM'],
  startOnBoot: ['RECEIVE_BOOT_COMPLETED'],
};

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const readXml = name =>
  parser.parse(readText(`${MAIN_DIRECTORY}/${name}.xml`), true);
const { manifest } = readXml('AndroidManifest');
const { application } = manifest;

test('the manifest declares exactly the permissions that the adapters use', () => {
  const usedNames = [
    ...findInAdapters(/ANDROID\.([A-Z_]+)/g),
    ...findInAdapters(/FOREGROUND_SERVICE_TYPE_(\w+)/g).map(
      type => `FOREGROUND_SERVICE_${type}`,
    ),
    ...findInAdapters(/recordType: '(\w+)'/g).map(
      type => `health.READ_${type.toUpperCase()}`,
    ),
    ...Object.entries(PERMISSIONS_BY_USAGE).flatMap(([usage, names]) =>
      ADAPTER_SOURCE.includes(usage) ? names : [],
    ),
  ];
  const declaredNames = manifest['uses-permission']
    .filter(({ node }) => node !== 'remove')
    .map(({ name }) => name);
  expect(new Set(declaredNames)).toEqual(
    new Set(usedNames.map(name => `android.permission.${name}`)),
  );
});

test('the foreground service is private, and has the types that it is started with', () => {
  expect(application.service).toEqual({
    name: 'app.notifee.core.ForegroundService',
    exported: 'false',
    foregroundServiceType: findInAdapters(/FOREGROUND_SERVICE_TYPE_(\w+)/g)
      .join('|')
      .toLowerCase(),
    replace: 'android:foregroundServiceType',
  });
});

test('Health Connect can request permission and open the privacy screen', () => {
  const activitySource = readText(
    `${MAIN_DIRECTORY}/java/com/estatecrew/app/MainActivity.kt`,
  );
  const rationaleAction = 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE';
  const usageAction = 'android.intent.action.VIEW_PERMISSION_USAGE';
  expect(application.activity['intent-filter']).toContainEqual({
    action: { name: rationaleAction },
  });
  expect(application['activity-alias']).toMatchObject({
    targetActivity: application.activity.name,
    exported: 'true',
    permission: 'android.permission.START_VIEW_PERMISSION_USAGE',
    'intent-filter': {
      action: { name: usageAction },
      category: { name: 'android.intent.category.HEALTH_PERMISSIONS' },
    },
  });
  for (const text of [
    rationaleAction,
    usageAction,
    'setPermissionDelegate(this)',
  ]) {
    expect(activitySource).toContain(text);
  }
});

test('the build decides on cleartext and the maps key, and no data is backed up', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    usesCleartextTraffic: '${usesCleartextTraffic}',
    'meta-data': {
      name: 'com.google.android.geo.API_KEY',
      value: '${googleMapsApiKey}',
    },
  });
  const exclusions = {
    exclude: expect.arrayContaining(
      ['root', 'file', 'database', 'sharedpref'].map(domain => ({
        domain,
        path: '.',
      })),
    ),
  };
  expect(readXml(application.dataExtractionRules.replace('@', 'res/'))).toEqual(
    {
      'data-extraction-rules': {
        'cloud-backup': exclusions,
        'device-transfer': exclusions,
      },
    },
  );
});

test('the notification icon and the layers of the launcher icon exist', () => {
  const layers = Object.values(
    readXml('res/mipmap-anydpi/ic_launcher')['adaptive-icon'],
  );
  const names = [
    ...findInAdapters(/smallIcon: '(\w+)'/g),
    ...layers.map(({ drawable }) => drawable.replace('@drawable/', '')),
  ];
  expect(
    names.filter(
      name => !existsSync(`${MAIN_DIRECTORY}/res/drawable/${name}.xml`),
    ),
  ).toEqual([]);
});
