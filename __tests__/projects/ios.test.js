import {existsSync, readFileSync} from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import app from '../../app.json';
import {version} from '../../package.json';
import {PALETTES} from '../../src/Palettes';
import {APP_ID, languages, list, pathOf, read} from './projectFiles';

const ASSETS = 'ios/Dewpost/Images.xcassets';

const info = plist.parse(read('ios/Dewpost/Info.plist'));
const project = xcode
  .project(pathOf('ios/Dewpost.xcodeproj/project.pbxproj'))
  .parseSync();

const settingsOf = configuration =>
  Object.values(project.pbxXCBuildConfigurationSection()).find(
    ({name, buildSettings}) =>
      name === configuration && buildSettings.PRODUCT_NAME,
  ).buildSettings;

const pathsIn = phase =>
  phase.files.map(({value}) => {
    const {fileRef} = project.pbxBuildFileSection()[value];
    return project.pbxFileReferenceSection()[fileRef].path;
  });

test.each(['Debug', 'Release'])('%s has the one id and version', name => {
  const settings = settingsOf(name);
  expect(settings.PRODUCT_BUNDLE_IDENTIFIER.replaceAll('"', '')).toBe(APP_ID);
  expect(settings.MARKETING_VERSION).toBe(version);
});

test("the name is app.json's", () => {
  expect(info.CFBundleDisplayName).toBe(app.displayName);
  expect(read('ios/Dewpost/SceneDelegate.swift')).toContain(
    `withModuleName: "${app.name}"`,
  );
});

test('a release has neither the dev entry nor plain HTTP', () => {
  expect(settingsOf('Debug').ENTRY_FILE).toBe('dev/index.js');
  expect(settingsOf('Release').ENTRY_FILE).toBeUndefined();
  expect(info.NSAppTransportSecurity).toBeUndefined();
});

test('every Swift file is compiled, and every resource is copied', () => {
  expect(pathsIn(project.pbxSourcesBuildPhaseObj()).sort()).toEqual(
    list('ios/Dewpost', '.swift').map(name => `Dewpost/${name}`),
  );
  const resources = pathsIn(project.pbxResourcesBuildPhaseObj());
  expect(
    resources.filter(path => existsSync(pathOf('ios', path))).sort(),
  ).toEqual([
    '../assets/fonts',
    'Dewpost/Images.xcassets',
    'Dewpost/InfoPlist.xcstrings',
    'Dewpost/PrivacyInfo.xcprivacy',
  ]);
});

test('every font is registered', () => {
  expect(info.UIAppFonts).toEqual(list('assets', '.ttf'));
});

test("the app's languages are declared, and each prompt is in all of them", () => {
  expect([...info.CFBundleLocalizations].sort()).toEqual(languages());
  expect(project.getFirstProject().firstProject.knownRegions).toEqual(
    expect.arrayContaining(languages()),
  );
  const {strings} = JSON.parse(read('ios/Dewpost/InfoPlist.xcstrings'));
  expect(Object.keys(strings)).toEqual(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
  );
  for (const {localizations} of Object.values(strings)) {
    expect(Object.keys(localizations)).toEqual(languages());
  }
});

test('photo access that a library links has the purpose text the store demands', () => {
  expect(
    read('node_modules/react-native-share/ios/InstagramShare.m'),
  ).toContain('PHPhotoLibrary requestAuthorization');
  expect(info.NSPhotoLibraryUsageDescription).toMatch(/pictures/);
});

test('the background check may run', () => {
  expect(info.UIBackgroundModes).toContain('fetch');
  expect(info.BGTaskSchedulerPermittedIdentifiers).toContain(
    'com.transistorsoft.fetch',
  );
});

test('cached mail is in no backup, and nobody is tracked', () => {
  expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  const privacy = plist.parse(read('ios/Dewpost/PrivacyInfo.xcprivacy'));
  expect(privacy.NSPrivacyTracking).toBe(false);
});

test("the launch screen has the palettes' grounds", () => {
  const set = `${info.UILaunchScreen.UIColorName}.colorset`;
  const grounds = JSON.parse(read(ASSETS, set, 'Contents.json')).colors.map(
    ({color}) => {
      const {red, green, blue} = color.components;
      return `#${red}${green}${blue}`.replaceAll('0x', '');
    },
  );
  expect(grounds).toEqual([
    PALETTES.light.background,
    PALETTES.dark.background,
  ]);
});

test.each([
  'AppIcon.appiconset',
  `${info.UILaunchScreen.UIImageName}.imageset`,
])('%s lists exactly its pictures', set => {
  const {images} = JSON.parse(read(ASSETS, set, 'Contents.json'));
  expect(images.map(({filename}) => filename).sort()).toEqual(
    list(`${ASSETS}/${set}`, '.png'),
  );
});

test('the store icon is 1024 pixels wide, with no alpha channel', () => {
  const RGB = 2;
  const png = readFileSync(pathOf(ASSETS, 'AppIcon.appiconset/light.png'));
  expect({width: png.readUInt32BE(16), colorType: png[25]}).toEqual({
    width: 1024,
    colorType: RGB,
  });
});
