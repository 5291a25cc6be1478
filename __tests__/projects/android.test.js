import {execFileSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import app from '../../app.json';
import {dependencies} from '../../package.json';
import {PALETTES} from '../../src/Palettes';
import {elements, languages, list, pathOf, read} from './projectFiles';

const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;

const [application] = elements(MANIFEST, 'application');
const resource = (file, tag) => elements(`${MAIN}/res/${file}.xml`, tag);
const names = found => found.map(({name}) => name).sort();

const linked = JSON.parse(
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'config'],
    {cwd: pathOf()},
  ),
).dependencies;

test('every library with native code is linked, on both platforms', () => {
  const native = Object.keys(dependencies).filter(name =>
    existsSync(pathOf('node_modules', name, 'android/build.gradle')),
  );
  const onBoth = Object.values(linked).filter(
    ({platforms}) => platforms.android && platforms.ios,
  );
  expect(names(onBoth)).toEqual(native.sort());
});

test("the name is app.json's", () => {
  expect(resource('values/strings', 'string')).toContainEqual({
    name: 'app_name',
    text: app.displayName,
  });
  const [activity] = list(MAIN, 'MainActivity.kt');
  expect(read(MAIN, activity)).toContain(
    `getMainComponentName(): String = "${app.name}"`,
  );
});

test('with its libraries, the app asks for five permissions', () => {
  const asked = Object.values(linked)
    .map(
      ({platforms}) =>
        `${platforms.android.sourceDir}/src/main/AndroidManifest.xml`,
    )
    .filter(file => existsSync(file))
    .concat(MANIFEST)
    .flatMap(file => elements(file, 'uses-permission'));
  const removed = names(asked.filter(({node}) => node === 'remove'));
  const kept = new Set(names(asked).filter(name => !removed.includes(name)));
  expect([...kept]).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.WAKE_LOCK',
  ]);
});

test('secrets and cached mail are in no backup or transfer', () => {
  expect(application.allowBackup).toBe('false');
  const excluded = resource(
    application.dataExtractionRules.slice(1),
    'exclude',
  );
  expect(excluded.map(({domain}) => domain)).toEqual(
    expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
  );
});

test('a release has no plain HTTP and no debug key', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  expect(read('android/app/build.gradle').match(/signingConfig .*/g)).toEqual([
    'signingConfig = signingConfigs.findByName("release")',
  ]);
});

test("the app's languages are declared", () => {
  expect(names(resource(application.localeConfig.slice(1), 'locale'))).toEqual(
    languages(),
  );
});

test.each([
  ['values', PALETTES.light],
  ['values-night', PALETTES.dark],
])("the launch screen in %s has its palette's colours", (folder, palette) => {
  const colors = resource(`${folder}/colors`, 'color');
  expect(colors).toContainEqual({name: 'ground', text: palette.background});
  expect(colors).toContainEqual({name: 'accent', text: palette.accent});
});

test('every resource that is named exists', () => {
  const files = list(`${MAIN}/res`, '.xml').map(file => file.slice(0, -4));
  const defined = files.flatMap(file => [
    file.replace(/-.*\//, '/'),
    ...['color', 'string', 'style'].flatMap(tag =>
      names(resource(file, tag)).map(name => `${tag}/${name}`),
    ),
  ]);
  const used = list(MAIN, '.xml').flatMap(
    // Those that start with abc_ are AppCompat's.
    file => read(MAIN, file).match(/(?<=@)\w+\/(?!abc_)\w+/g) ?? [],
  );
  const [, noticeIcon] = /smallIcon: '(\w+)'/.exec(
    read('src/native/Notices.js'),
  );
  expect(defined).toEqual(
    expect.arrayContaining([...used, `drawable/${noticeIcon}`]),
  );
});
