// The Swift parses, and the Xcode project and the files on disk agree.
import {existsSync, readdirSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import xcode from '@bacons/xcode/json';
import plist from 'plist';
import Parser from 'tree-sitter';
import Swift from 'tree-sitter-swift';
import {check, filesIn, matches, parseXml, read} from './checks.mjs';

const ICON_FONTS =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';
/** The one id that react-native-background-fetch registers. */
const REFRESH_TASK = 'com.transistorsoft.fetch';
const {objects, rootObject} = xcode.parse(
  read('ios/PrayerDayPlanner.xcodeproj/project.pbxproj'),
);
const project = objects[rootObject];
const targets = project.targets.map(id => objects[id]);

/** The paths that a group or file reference stands for, by its id. */
const paths = new Map();
(function walk(id, folder) {
  const {path = '', children, sourceTree} = objects[id];
  const own = join(folder, path);
  const ours = sourceTree === '<group>' && path !== 'Pods';
  const found = !ours
    ? []
    : (children?.flatMap(each => walk(each, own)) ?? [own]);
  paths.set(id, found);
  return found;
})(project.mainGroup, 'ios');

const phaseFiles = (target, isa) =>
  target.buildPhases
    .filter(id => objects[id].isa === isa)
    .flatMap(id => objects[id].files.map(file => objects[file].fileRef));
const builtBy = (target, isa) =>
  phaseFiles(target, isa).flatMap(id => paths.get(id));
const configsOf = owner =>
  objects[owner.buildConfigurationList].buildConfigurations.map(
    id => objects[id],
  );
const plistOf = (target, setting) =>
  plist.parse(read(join('ios', configsOf(target)[0].buildSettings[setting])));
const keysOf = path => matches(read(path), /^"(.+?)" = ".+";$/gm);

check('Swift parses', expect => {
  const parser = new Parser();
  parser.setLanguage(Swift);
  for (const path of filesIn('ios', /\.swift$/)) {
    const {rootNode} = parser.parse(read(path));
    const line = rootNode.descendantsOfType('ERROR')[0]?.startPosition.row;
    expect(!rootNode.hasError, `${path}:${(line ?? 0) + 1}: syntax error`);
  }
});

check("the Xcode project's objects and files exist", expect => {
  for (const id of matches(JSON.stringify(objects), /"([0-9A-F]{24})"/g)) {
    expect(id in objects, `no object ${id}`);
  }
  for (const path of paths.get(project.mainGroup)) {
    expect(existsSync(path), `no file ${path}`);
  }
  for (const path of filesIn('ios', /\.xcscheme$/)) {
    parseXml(path);
    for (const id of matches(read(path), /BlueprintIdentifier = "(\w+)"/g)) {
      expect(project.targets.includes(id), `${path}: no target ${id}`);
    }
  }
  for (const path of filesIn('ios', /Contents\.json$/)) {
    for (const {filename} of JSON.parse(read(path)).images ?? []) {
      expect(
        existsSync(join(dirname(path), filename)),
        `${path}: no ${filename}`,
      );
    }
  }
});

check('every source file and resource is in a target', expect => {
  const built = targets.flatMap(target => [
    ...builtBy(target, 'PBXSourcesBuildPhase'),
    ...builtBy(target, 'PBXResourcesBuildPhase'),
  ]);
  for (const path of [
    ...filesIn('ios', /\.(swift|mm|strings|xcprivacy)$/),
    ...filesIn('src/assets/fonts', /\.ttf$/),
  ]) {
    expect(built.includes(path), `${path} is not built`);
  }
});

check('plists parse, and what they name exists', expect => {
  const settings = matches(read('ios/Planner.xcconfig'), /^(\w+) =/gm);
  for (const path of filesIn('ios', /\.(plist|entitlements|xcprivacy)$/)) {
    parseXml(path);
    for (const name of matches(read(path), /\$\((\w+)\)/g)) {
      const ofXcode = /^(PRODUCT|EXECUTABLE)_/.test(name);
      expect(ofXcode || settings.includes(name), `${path}: no setting ${name}`);
    }
  }
  const [app] = targets;
  const info = plistOf(app, 'INFOPLIST_FILE');
  const fonts = builtBy(app, 'PBXResourcesBuildPhase')
    .map(path => basename(path))
    .concat(readdirSync(ICON_FONTS))
    .filter(name => name.endsWith('.ttf'));
  expect(
    `${fonts.sort()}` === `${info.UIAppFonts.sort()}`,
    `UIAppFonts must be ${fonts}`,
  );
  const {UIColorName, UIImageName} = info.UILaunchScreen;
  for (const asset of [`${UIColorName}.colorset`, `${UIImageName}.imageset`]) {
    expect(
      existsSync(`ios/${app.name}/Images.xcassets/${asset}`),
      `no ${asset}`,
    );
  }
});

check('the app has a scene, whose delegate is built', expect => {
  const [app] = targets;
  const manifest = plistOf(app, 'INFOPLIST_FILE').UIApplicationSceneManifest;
  const [scene] =
    manifest?.UISceneConfigurations?.UIWindowSceneSessionRoleApplication ?? [];
  expect(scene, 'no scene manifest: iOS 27 ends the app at launch');
  const [, name] = scene?.UISceneDelegateClassName?.split('.') ?? [];
  const declaration = new RegExp(
    `^class ${name}: .*UIWindowSceneDelegate`,
    'm',
  );
  expect(
    builtBy(app, 'PBXSourcesBuildPhase').some(path =>
      declaration.test(read(path)),
    ),
    `no scene delegate ${name}`,
  );
});

check('iOS may refresh the app in the background', expect => {
  const info = plistOf(targets[0], 'INFOPLIST_FILE');
  expect(
    info.UIBackgroundModes?.includes('fetch'),
    'UIBackgroundModes lacks fetch',
  );
  expect(
    info.BGTaskSchedulerPermittedIdentifiers?.includes(REFRESH_TASK),
    `BGTaskSchedulerPermittedIdentifiers lacks ${REFRESH_TASK}`,
  );
});

check('the app embeds the widget and shares its App Group', expect => {
  const [app, widget] = targets;
  const embedded = phaseFiles(app, 'PBXCopyFilesBuildPhase');
  expect(embedded.includes(widget.productReference), 'it is not embedded');
  const group = plistOf(app, 'INFOPLIST_FILE').AppGroupName;
  for (const target of targets) {
    const {AppGroupName} = plistOf(target, 'INFOPLIST_FILE');
    const entitled = plistOf(target, 'CODE_SIGN_ENTITLEMENTS')[
      'com.apple.security.application-groups'
    ];
    expect(
      AppGroupName === group && entitled.includes(group),
      `${target.name} lacks ${group}`,
    );
  }
});

check('iOS strings exist in English and German', expect => {
  const [app, widget] = targets;
  const needed = {
    InfoPlist: Object.keys(plistOf(app, 'INFOPLIST_FILE')).filter(key =>
      key.endsWith('UsageDescription'),
    ),
    Localizable: builtBy(widget, 'PBXSourcesBuildPhase').flatMap(path =>
      matches(read(path), /(?:Text\(|localized: )"(\w+)"/g),
    ),
  };
  for (const [table, keys] of Object.entries(needed)) {
    const folder = table === 'InfoPlist' ? app.name : widget.name;
    for (const language of ['en', 'de']) {
      const path = `ios/${folder}/${language}.lproj/${table}.strings`;
      for (const key of keys) {
        expect(keysOf(path).includes(key), `${path}: no ${key}`);
      }
    }
  }
});
