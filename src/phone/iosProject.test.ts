import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import plists from 'simple-plist';
import {version} from '../../package.json';
import {PALETTES} from '../constants/palette';
import {FONT} from '../constants/typography';
import {readXcodeTarget} from '../testing/xcodeProject';

const APP_ID = 'app.gotgan.inventory';
const PLUG_INS_FOLDER = 13;

const ios = (file: string) => path.join(__dirname, '../../ios', file);
const text = (file: string) => readFileSync(ios(file), 'utf8');
const plist = (file: string) =>
  plists.readFileSync<Record<string, unknown>>(ios(file));
const captures = (source: string, pattern: RegExp) =>
  [...source.matchAll(pattern)].map(match => match[1] ?? '');

const project = ios('Gotgan.xcodeproj/project.pbxproj');
const app = readXcodeTarget(project, 'Gotgan');
const widget = readXcodeTarget(project, 'LiveStatus');
const info = plist('Gotgan/Info.plist');

const filesIn = (target: typeof app, phase: 'Sources' | 'Resources') =>
  target.phases
    .filter(({kind}) => kind === `PBX${phase}BuildPhase`)
    .flatMap(({files}) => files)
    .sort();
const sourcesOnDisk = (folder: string) =>
  readdirSync(ios(folder))
    .filter(name => /\.(swift|m)$/.test(name))
    .map(name => `${folder}/${name}`)
    .sort();

describe('the app target', () => {
  it('compiles its own sources and the attributes it shares with the widget', () => {
    expect(filesIn(app, 'Sources')).toEqual([
      ...sourcesOnDisk('Gotgan'),
      'LiveStatus/LiveStatusAttributes.swift',
    ]);
  });

  it('copies only resources that exist', () => {
    const resources = filesIn(app, 'Resources');
    expect(resources).toContain('Gotgan/Images.xcassets');
    expect(resources.filter(file => !existsSync(ios(file)))).toEqual([]);
  });

  it('runs on iOS 15.1, with the newer frameworks weak-linked', () => {
    const expected = expect.objectContaining({
      PRODUCT_BUNDLE_IDENTIFIER: APP_ID,
      MARKETING_VERSION: version,
      IPHONEOS_DEPLOYMENT_TARGET: '15.1',
      OTHER_LDFLAGS: expect.stringContaining(
        '-weak_framework ActivityKit -weak_framework FoundationModels',
      ),
    });
    expect(app.settings).toEqual([expected, expected]);
  });

  it('starts from a scene', () => {
    expect(JSON.stringify(info.UIApplicationSceneManifest)).toContain(
      '"$(PRODUCT_MODULE_NAME).SceneDelegate"',
    );
    expect(text('Gotgan/SceneDelegate.swift')).toContain('class SceneDelegate');
  });

  it('registers the text fonts and the icon font', () => {
    const fonts = Object.values(FONT).map(family => `${family}.otf`);
    expect(info.UIAppFonts).toEqual(
      expect.arrayContaining([...fonts, 'MaterialIcons.ttf']),
    );
    expect(filesIn(app, 'Resources')).toEqual(
      expect.arrayContaining(fonts.map(font => `../src/assets/fonts/${font}`)),
    );
  });

  it.each([
    ['en', 'Gotgan'],
    ['ko', '곳간'],
  ])('is localised for %s, as %s', (language, name) => {
    const strings = `Gotgan/${language}.lproj/InfoPlist.strings`;
    expect(info.CFBundleLocalizations).toContain(language);
    expect(filesIn(app, 'Resources')).toContain(strings);
    expect(text(strings)).toContain(`"CFBundleDisplayName" = "${name}";`);
  });

  it("launches on the palette's light and dark backgrounds", () => {
    expect(info.UILaunchScreen).toEqual({
      UIColorName: 'LaunchBackground',
      UIImageName: 'LaunchIcon',
    });
    const {colors}: {colors: {color: {components: Record<string, string>}}[]} =
      JSON.parse(
        text('Gotgan/Images.xcassets/LaunchBackground.colorset/Contents.json'),
      );
    expect(
      colors.map(({color: {components: part}}) =>
        `#${part.red}${part.green}${part.blue}`
          .replaceAll('0x', '')
          .toLowerCase(),
      ),
    ).toEqual([PALETTES.light.background, PALETTES.dark.background]);
  });

  it.each(['AppIcon.appiconset', 'LaunchIcon.imageset'])(
    'has every picture of %s',
    set => {
      const folder = `Gotgan/Images.xcassets/${set}`;
      const {images}: {images: {filename: string}[]} = JSON.parse(
        text(`${folder}/Contents.json`),
      );
      expect(images.map(image => image.filename)).toEqual(
        readdirSync(ios(folder)).filter(name => name.endsWith('.png')),
      );
    },
  );
});

describe('the Live Activity', () => {
  it('is a widget extension inside the app id, at the same version', () => {
    const expected = expect.objectContaining({
      PRODUCT_BUNDLE_IDENTIFIER: `${APP_ID}.LiveStatus`,
      MARKETING_VERSION: version,
      CURRENT_PROJECT_VERSION: app.settings[0]?.CURRENT_PROJECT_VERSION,
      IPHONEOS_DEPLOYMENT_TARGET: '16.2',
      INFOPLIST_FILE: 'LiveStatus/Info.plist',
    });
    expect(widget.settings).toEqual([expected, expected]);
    expect(filesIn(widget, 'Sources')).toEqual(sourcesOnDisk('LiveStatus'));
    expect(plist('LiveStatus/Info.plist').NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  it('is built with the app, embedded in it and declared by it', () => {
    expect(app.dependsOn).toEqual(['LiveStatus']);
    expect(app.phases).toContainEqual({
      kind: 'PBXCopyFilesBuildPhase',
      destination: PLUG_INS_FOLDER,
      files: ['LiveStatus.appex'],
    });
    expect(info.NSSupportsLiveActivities).toBe(true);
  });

  it('exports to JavaScript exactly the selectors that Swift implements', () => {
    const exported = captures(
      text('Gotgan/LiveStatusModule.m'),
      /RCT_EXTERN_METHOD\((.*?)\n\n/gs,
    ).map(method => captures(method, /(\w+:)/g).join(''));

    expect(exported).toEqual([
      'isSupported:reject:',
      'show:resolve:reject:',
      'end:reject:',
    ]);
    expect(
      captures(text('Gotgan/LiveStatusModule.swift'), /@objc\((.+)\)/g),
    ).toEqual(['LiveStatusModule', ...exported]);
  });
});

describe('privacy on iOS', () => {
  it('ships a privacy manifest with no tracking and no collected data', () => {
    expect(filesIn(app, 'Resources')).toContain('Gotgan/PrivacyInfo.xcprivacy');
    expect(plist('Gotgan/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('asks for no protected resource and no background mode', () => {
    expect(
      Object.keys(info).filter(key =>
        /UsageDescription|BackgroundModes/.test(key),
      ),
    ).toEqual([]);
  });

  it('keeps the flags out of iCloud backup', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });
});
