import { existsSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';
import {
  getKotlinPackage,
  listAttributeValues,
  readGradleModule,
  readKotlinConstant,
  readXmlElements,
  type GradleModule,
} from './support/gradleProject';
import {
  listCaptures,
  PROJECT_ROOT,
  readProjectFile,
} from './support/projectFiles';

/** The manifest tag of a class, by the suffix of its superclass. */
const COMPONENT_TAGS = {
  Activity: 'activity',
  Application: 'application',
  Receiver: 'receiver',
  Service: 'service',
  WidgetProvider: 'receiver',
};
const COMPONENT_PATTERN = new RegExp(
  `^class (\\w+) :\\s+\\w*(${Object.keys(COMPONENT_TAGS).join('|')})\\(`,
  'gm',
);

const [app, common, wear] = ['app', 'common', 'wear'].map(readGradleModule);

function listComponentValues(
  module: GradleModule,
  componentName: string,
  tag: string,
  attributeName?: string,
) {
  const elements = module.manifest
    .filter(({ attributes }) => attributes['android:name'] === componentName)
    .flatMap(component => component.descendants);
  return listAttributeValues(elements, tag, attributeName);
}

it.each([app, wear])(
  'declares exactly the components that module $name defines',
  module => {
    const definedComponents = module.sources.flatMap(source =>
      Array.from(
        source.matchAll(COMPONENT_PATTERN),
        ([, className, suffix]) =>
          `${COMPONENT_TAGS[suffix]} ${getKotlinPackage(source)}.${className}`,
      ),
    );
    const declaredComponents = module.manifest
      .filter(({ tag }) => Object.values(COMPONENT_TAGS).includes(tag))
      .map(
        ({ tag, attributes }) =>
          `${tag} ${module.namespace}${attributes['android:name']}`,
      );

    expect(declaredComponents).not.toEqual([]);
    expect(declaredComponents.sort()).toEqual(definedComponents.sort());
  },
);

describe('permissions', () => {
  it('requests only the permissions that the phone app uses', () => {
    const elements = app.manifest.filter(
      ({ attributes }) => attributes['tools:node'] !== 'remove',
    );

    expect(listAttributeValues(elements, 'uses-permission').sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      'com.android.vending.BILLING',
    ]);
  });

  it.each([common, wear])('requests none in module $name', ({ manifest }) => {
    expect(listAttributeValues(manifest, 'uses-permission')).toEqual([]);
  });

  it('keeps or removes each permission that an npm dependency merges in', () => {
    const libraryElements = Object.keys(packageJson.dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(filePath => existsSync(path.join(PROJECT_ROOT, filePath)))
      .flatMap(readXmlElements);
    const libraryPermissions = listAttributeValues(
      libraryElements,
      'uses-permission',
    );

    expect(libraryPermissions).not.toEqual([]);
    expect(listAttributeValues(app.manifest, 'uses-permission')).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });
});

it('routes the Home URL to the main activity', () => {
  const [scheme, host] = ['android:scheme', 'android:host'].flatMap(
    attributeName =>
      listComponentValues(app, '.MainActivity', 'data', attributeName),
  );

  expect(`${scheme}://${host}`).toBe(readKotlinConstant(app, 'HOME_URL'));
});

it('lets the main activity resize and rotate', () => {
  expect(
    listAttributeValues(app.manifest, 'activity', 'android:resizeableActivity'),
  ).toEqual(['true']);
  expect(
    listAttributeValues(app.manifest, 'activity', 'android:screenOrientation'),
  ).toEqual([]);
});

it('keeps a purchase sheet open when the launcher reopens the app', () => {
  expect(
    listAttributeValues(app.manifest, 'activity', 'android:launchMode'),
  ).toEqual(['singleTop']);
});

it('protects the job service with the permission that JobScheduler requires', () => {
  const service = app.manifest.find(
    ({ attributes }) =>
      attributes['android:name'] === '.background.ReconcileJobService',
  );

  expect(service?.attributes['android:permission']).toBe(
    'android.permission.BIND_JOB_SERVICE',
  );
});

it('restores alarms after each event that cancels or invalidates them', () => {
  expect(
    listComponentValues(app, '.alarms.AlarmResetReceiver', 'action'),
  ).toEqual([
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIME_SET',
    'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
  ]);
});

it.each([
  ['.widgets.SmallWidgetProvider', '@xml/widget_small_info'],
  ['.widgets.MediumWidgetProvider', '@xml/widget_medium_info'],
])('registers %s as a widget', (name, expectedInfo) => {
  expect(listComponentValues(app, name, 'action')).toEqual([
    'android.appwidget.action.APPWIDGET_UPDATE',
  ]);
  expect(
    listComponentValues(app, name, 'meta-data', 'android:resource'),
  ).toEqual([expectedInfo]);
});

it.each(['android:fullBackupContent', 'android:dataExtractionRules'])(
  'backs up only the MMKV store under %s',
  attributeName => {
    const [reference] = listAttributeValues(
      app.manifest,
      'application',
      attributeName,
    );
    const rules = readXmlElements(
      `android/app/src/main/res/${reference.slice(1)}.xml`,
    );

    expect(
      listAttributeValues(app.manifest, 'application', 'android:allowBackup'),
    ).toEqual(['true']);
    expect(new Set(listAttributeValues(rules, 'include', 'path'))).toEqual(
      new Set(['mmkv/']),
    );
  },
);

describe('the Data Layer', () => {
  it.each([
    {
      module: app,
      service: '.watch.WatchListenerService',
      constant: 'REQUEST_PATH_PREFIX',
    },
    {
      module: wear,
      service: '.PhoneListenerService',
      constant: 'SNAPSHOT_PATH',
    },
  ])('delivers $constant to $service', ({ module, service, constant }) => {
    expect(
      listComponentValues(module, service, 'data', 'android:pathPrefix'),
    ).toEqual([readKotlinConstant(common, constant)]);
  });

  it('finds the watch app by the capability that it declares', () => {
    const [capability] = listCaptures(
      readProjectFile('android/wear/src/main/res/values/wear.xml'),
      /<item>(.+)<\/item>/g,
    );

    expect(readKotlinConstant(app, 'WATCH_CAPABILITY')).toBe(capability);
    expect(
      listComponentValues(
        app,
        '.watch.WatchListenerService',
        'data',
        'android:path',
      ),
    ).toEqual([`/${capability}`]);
  });
});
