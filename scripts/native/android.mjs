// Every file, class and resource that the Android projects name exists.
import {existsSync} from 'node:fs';
import {basename, dirname} from 'node:path';
import {check, elements, filesIn, matches, parseXml, read} from './checks.mjs';

const ROOT = 'app.prayerdayplanner';
const NAMESPACES = {app: ROOT, wear: `${ROOT}.wear`, shared: `${ROOT}.shared`};
/** Where the classes of imported npm packages are. */
const LIBRARY_SOURCES = {
  'com.facebook.react': 'node_modules/react-native/ReactAndroid/src/main/java',
  'com.swmansion': 'node_modules/react-native-screens/android/src/main/java',
};
/** Written by the build. linking.mjs checks the module's spec. */
const GENERATED = /\.(R|PackageList|ReactNativeApplicationEntryPoint|specs)\b/;
const LOWEST_ON_WATCH = {
  'androidx.wear.compose': '1.5.0',
  'androidx.wear.tiles': '1.5.0',
  'androidx.wear.protolayout': '1.3.0',
};

const kotlin = filesIn('android', /\/src\/.*\.kt$/);
const moduleOf = path => path.split('/')[1];
const manifestOf = module => `android/${module}/src/main/AndroidManifest.xml`;

/** Each as `type/name`. */
function resourcesIn(module, folder = /./) {
  return filesIn(`android/${module}/src/main/res`)
    .filter(path => folder.test(basename(dirname(path))))
    .flatMap(path => {
      const [type] = basename(dirname(path)).split('-');
      if (type !== 'values') {
        const ids =
          type === 'layout' ? matches(read(path), /@\+(id\/\w+)/g) : [];
        return [`${type}/${basename(path).split('.')[0]}`, ...ids];
      }
      return elements(parseXml(path), '*')
        .filter(node => node.parentNode.nodeName === 'resources')
        .map(node => {
          const tag = node.nodeName.replace('string-', '');
          return `${tag}/${node.getAttribute('name')}`;
        });
    });
}

const declared = new Set(
  kotlin.flatMap(path => {
    const [scope] = matches(read(path), /^package (\S+)/gm);
    const topLevel = /^(?:\w+ )*(?:class|object|fun) (?:\w+\.)?(\w+)/gm;
    return matches(read(path), topLevel).map(name => `${scope}.${name}`);
  }),
);

check('Gradle names only modules and files that exist', expect => {
  const modules = matches(read('android/settings.gradle'), /':(\w+)'/g);
  for (const module of modules) {
    const script = read(`android/${module}/build.gradle`);
    for (const name of matches(script, /project\(":(\w+)"\)/g)) {
      expect(modules.includes(name), `${module} needs :${name}`);
    }
    const [namespace] = matches(script, /namespace "(.+)"/g);
    expect(namespace === NAMESPACES[module], `${module} is ${namespace}`);
  }
  for (const path of filesIn('android', /\.gradle$/)) {
    for (const name of matches(read(path), /rootProject\.file\("(.+?)"/g)) {
      expect(existsSync(`android/${name}`), `${path}: no ${name}`);
    }
  }
});

check('Android XML parses and its resources exist', expect => {
  for (const module of Object.keys(NAMESPACES)) {
    const known = [...resourcesIn(module), ...resourcesIn('shared')];
    for (const path of filesIn(`android/${module}`, /\.xml$/)) {
      parseXml(path);
      for (const name of matches(read(path), /[">]@(\w+\/\w+)/g)) {
        const ofAppCompat = name.includes('/abc_');
        expect(known.includes(name) || ofAppCompat, `${path}: no @${name}`);
      }
    }
  }
  const icon = 'drawable/ic_notification';
  expect(resourcesIn('shared').includes(icon), `reminders need ${icon}`);
});

check('Android strings have a German twin', expect => {
  for (const path of filesIn('android', /\/values\/strings\.xml$/)) {
    const german = resourcesIn(moduleOf(path), /^values-de$/);
    for (const node of elements(parseXml(path), 'string')) {
      const name = `string/${node.getAttribute('name')}`;
      const fixed = node.getAttribute('translatable') === 'false';
      expect(fixed || german.includes(name), `${path}: no German ${name}`);
    }
  }
});

check('the classes that manifests name exist', expect => {
  for (const [module, namespace] of Object.entries(NAMESPACES)) {
    for (const name of matches(read(manifestOf(module)), /:name="(\..+?)"/g)) {
      expect(declared.has(namespace + name), `${module}: no class ${name}`);
    }
  }
});

check(
  "Kotlin's resources and its own and React Native imports exist",
  expect => {
    for (const path of kotlin) {
      const source = read(path);
      const imports = matches(source, /^import (\S+)/gm);
      const owner = imports.includes(`${NAMESPACES.shared}.R`)
        ? 'shared'
        : moduleOf(path);
      for (const name of matches(source, /(?<![\w.])R\.(\w+\.\w+)/g)) {
        const found = resourcesIn(owner).includes(name.replace('.', '/'));
        expect(found, `${path}: no R.${name} in ${owner}`);
      }
      for (const name of imports.filter(each => !GENERATED.test(each))) {
        const [outer] = name.match(/^[a-z.]+[A-Z]\w*(?=\.)/) ?? [name];
        const library = Object.keys(LIBRARY_SOURCES).find(each =>
          name.startsWith(each),
        );
        if (name.startsWith(ROOT)) {
          expect(declared.has(outer), `${path}: no ${name}`);
        } else if (library) {
          const file = `${LIBRARY_SOURCES[library]}/${outer.replaceAll('.', '/')}`;
          const found = ['kt', 'java'].some(end =>
            existsSync(`${file}.${end}`),
          );
          expect(found, `${path}: no ${name}`);
        }
      }
    }
  },
);

check('no library limits exact alarms to old Android versions', expect => {
  const permission = elements(
    parseXml(manifestOf('app')),
    'uses-permission',
  ).find(node =>
    node.getAttribute('android:name').endsWith('.SCHEDULE_EXACT_ALARM'),
  );
  expect(
    permission?.getAttribute('tools:remove') === 'android:maxSdkVersion',
    'SCHEDULE_EXACT_ALARM needs tools:remove="android:maxSdkVersion"',
  );
});

check('the watch has no library that crashes above target 34', expect => {
  const script = read('android/wear/build.gradle');
  for (const [group, lowest] of Object.entries(LOWEST_ON_WATCH)) {
    const versions = new RegExp(`"${group}:[\\w-]+:(.+)"`, 'g');
    for (const version of matches(script, versions)) {
      expect(
        version.localeCompare(lowest, 'en', {numeric: true}) >= 0,
        `${group} ${version} must be ${lowest} or later`,
      );
    }
  }
});

check('phone and watch listen on the paths that they send to', expect => {
  const source = read(kotlin.find(path => path.endsWith('/DataLayer.kt')));
  const listening = ['app', 'wear']
    .map(module => read(manifestOf(module)))
    .join();
  for (const name of matches(source, /const val \w+ = "\/?(.+)"/g)) {
    expect(listening.includes(`"/${name}"`), `nothing listens on /${name}`);
  }
  const [capability] = matches(source, /CAPABILITY = "(.+)"/g);
  const advertised = read('android/wear/src/main/res/values/wear.xml');
  expect(advertised.includes(`>${capability}<`), `no capability ${capability}`);
});
