import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import {version} from '../../package.json';
import {PALETTES} from '../constants/palette';
import {FONT} from '../constants/typography';

const MANIFEST = 'src/main/AndroidManifest.xml';
const RES = 'src/main/res';

const app = (file: string) =>
  path.resolve(__dirname, '../../android/app', file);
const text = (file: string) => readFileSync(app(file), 'utf8');

/** The attributes of each `tag` in a file, with its content as `text`. */
function elements(file: string, tag: string): Record<string, string>[] {
  const document = new DOMParser({
    onError: onWarningStopParsing,
  }).parseFromString(text(file), 'text/xml');
  return Array.from(document.getElementsByTagName(tag), element => ({
    ...Object.fromEntries(
      Array.from(element.attributes, ({name, value}) => [name, value]),
    ),
    text: element.textContent ?? '',
  }));
}

const permissions = (sourceSet: string) =>
  elements(`src/${sourceSet}/AndroidManifest.xml`, 'uses-permission').map(
    each =>
      `${each['tools:node'] ?? 'add'} ${each['android:name']?.split('.').pop()}`,
  );

const gradle = text('build.gradle');

describe('the Android app', () => {
  it("has its own id and the package's version", () => {
    expect(gradle).toContain('applicationId "app.gotgan.inventory"');
    expect(gradle).toContain(`versionName "${version}"`);
  });

  it('defines every resource that is referred to', () => {
    const files = readdirSync(app(RES)).flatMap(folder =>
      readdirSync(app(`${RES}/${folder}`)).map(name => ({
        kind: folder.split('-')[0],
        name: path.parse(name).name,
        file: `${RES}/${folder}/${name}`,
      })),
    );
    const defined = files.flatMap(({kind, name, file}) =>
      kind === 'values'
        ? ['color', 'string', 'style'].flatMap(tag =>
            elements(file, tag).map(each => `@${tag}/${each.name}`),
          )
        : `@${kind}/${name}`,
    );
    const used = [MANIFEST, ...files.map(({file}) => file)]
      .filter(file => file.endsWith('.xml'))
      .flatMap(file => elements(file, '*').flatMap(Object.values))
      // The abc_ resources are AppCompat's.
      .filter(value => /^@\w+\/(?!abc_)\w+$/.test(value));

    expect(used).toContain('@style/LaunchTheme');
    expect(defined).toEqual(
      expect.arrayContaining([...used, '@drawable/ic_notification']),
    );
  });

  it.each([
    ['values', 'Gotgan'],
    ['values-ko', '곳간'],
  ])('is named in %s as %s', (folder, name) => {
    expect(elements(`${RES}/${folder}/strings.xml`, 'string')).toEqual([
      {name: 'app_name', text: name},
    ]);
  });

  it.each([
    ['values', PALETTES.light],
    ['values-night', PALETTES.dark],
  ])("launches on the palette's background in %s", (folder, palette) => {
    expect(elements(`${RES}/${folder}/colors.xml`, 'color')).toContainEqual({
      name: 'background',
      text: palette.background,
    });
  });

  it('draws the same mark as the icon source', () => {
    const [mark] = elements('../../src/assets/icon.svg', 'path');
    expect(elements(`${RES}/values/icon.xml`, 'string')).toMatchObject([
      {text: mark?.d},
    ]);
  });

  it.each(Object.values(FONT))('finds %s among its assets', family => {
    const assets = /assets\.srcDirs \+= "(.+)"/.exec(gradle)?.[1];
    expect(existsSync(app(`${assets}/fonts/${family}.otf`))).toBe(true);
  });

  it('never signs a release with the debug key', () => {
    const release = /buildTypes \{.*?release \{(.*?)\}/s.exec(gradle)?.[1];
    expect(release).toContain('signingConfigs.findByName("release")');
    expect(release).not.toContain('debug');
  });
});

describe('privacy on Android', () => {
  it('reaches the network only in debug builds', () => {
    expect(permissions('main')).toEqual(['add POST_NOTIFICATIONS']);
    expect(permissions('debug')).toEqual(['add INTERNET']);
    expect(permissions('release')).toEqual([
      'remove INTERNET',
      'remove SCHEDULE_EXACT_ALARM',
      'remove FOREGROUND_SERVICE',
      'remove ACCESS_NOTIFICATION_POLICY',
    ]);
  });

  it('keeps everything out of cloud backup, and allows a direct transfer', () => {
    const rules = `${RES}/xml/data_extraction_rules.xml`;
    expect(elements(MANIFEST, 'application')).toMatchObject([
      {
        'android:allowBackup': 'false',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
      },
    ]);
    expect(elements(rules, 'cloud-backup')).toHaveLength(1);
    expect(elements(rules, 'device-transfer')).toEqual([]);
    expect(elements(rules, 'exclude')).toEqual(
      expect.arrayContaining(
        ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
          domain,
          path: '.',
          text: '',
        })),
      ),
    );
  });
});
