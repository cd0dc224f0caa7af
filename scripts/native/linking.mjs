// Autolinking and codegen run, and our native code fits what they generate.
import {execFileSync, spawnSync} from 'node:child_process';
import {existsSync, readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {check, filesIn, matches, read} from './checks.mjs';

const ANDROID_ONLY = ['react-native-wear-connectivity'];
const [output] = process.argv.slice(2);
const {dependencies, codegenConfig} = JSON.parse(read('package.json'));
const node = (...args) =>
  execFileSync(process.execPath, args, {encoding: 'utf8', stdio: 'pipe'});
const source = name => read(filesIn('.').find(path => basename(path) === name));

check('the patches are applied', expect => {
  for (const path of filesIn('patches')) {
    const {status} = spawnSync('git', ['apply', '--check', '--reverse', path]);
    expect(status === 0, `${path} is not applied; run npm install`);
  }
});

check('autolinking finds every native library', expect => {
  const config = JSON.parse(node('node_modules/react-native/cli.js', 'config'));
  expect(config.project.android?.mainActivity, 'no Android project');
  expect(config.project.ios?.xcodeProject, 'no Xcode project');
  for (const name of Object.keys(dependencies)) {
    const isNative = readdirSync(`node_modules/${name}`).some(file =>
      /^android$|\.podspec$/.test(file),
    );
    if (isNative && name !== 'react-native') {
      const {android, ios} = config.dependencies[name]?.platforms ?? {};
      expect(android, `${name} is not linked on Android`);
      expect(
        ios || ANDROID_ONLY.includes(name),
        `${name} is not linked on iOS`,
      );
      const script = join(android.sourceDir, 'build.gradle');
      const usesJcenter =
        existsSync(script) && read(script).includes('jcenter()');
      expect(!usesJcenter, `${name} uses jcenter(), which Gradle 9 lacks`);
    }
  }
});

check('the Companion module implements its generated spec', expect => {
  const script =
    'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  node(script, '-p', '.', '-t', 'all', '-o', output);
  const generated = ending =>
    read(
      join(
        output,
        readdirSync(output, {recursive: true}).find(path =>
          path.endsWith(ending),
        ),
      ),
    );

  const kotlin = source('CompanionModule.kt');
  const java = generated('NativeCompanionSpec.java');
  for (const method of matches(java, /abstract void (.+);/g)) {
    const signature = method.replace(/(\w+) (\w+)/g, '$2: $1');
    expect(
      kotlin.includes(`override fun ${signature}`),
      `Kotlin lacks ${signature}`,
    );
  }
  const spec = `${codegenConfig.android.javaPackageName}.NativeCompanionSpec`;
  expect(kotlin.includes(`import ${spec}`), `Kotlin must import ${spec}`);

  const objc = source('RCTCompanion.mm');
  const header = `${codegenConfig.name}/${codegenConfig.name}.h`;
  const [protocol] = matches(
    generated(`ReactCodegen/${header}`),
    /@protocol([^@]+)/g,
  );
  for (const method of matches(protocol, /^(- [^;]+);/gm)) {
    expect(objc.includes(method), `Objective-C lacks ${method}`);
  }
  expect(objc.includes(`<${header}>`), `Objective-C must import ${header}`);
  const registered = generated('RCTModuleProviders.mm').includes(
    '@"Companion": @"RCTCompanion"',
  );
  expect(registered, 'RCTCompanion is not registered on iOS');
});

check('JavaScript registers what native code starts', expect => {
  const {name} = JSON.parse(read('app.json'));
  for (const file of ['MainActivity.kt', 'SceneDelegate.swift']) {
    expect(source(file).includes(`"${name}"`), `${file} must start ${name}`);
  }
  const [link] = matches(source('SceneDelegate.swift'), /properties\["(\w+)"/g);
  expect(read('index.js').includes(`{${link}}`), `index.js must read ${link}`);
  const [task] = matches(source('WatchListenerService.kt'), /TASK = "(\w+)"/g);
  const adapter = read('src/services/companion/companion.ts');
  expect(adapter.includes(`'${task}'`), `no headless task ${task}`);
});
