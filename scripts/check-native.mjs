// Checks what can be checked without Xcode or the Android SDK. None of this type-checks native code.
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { parse as parseProject } from '@bacons/xcode/json';

const CODEGEN_DIRECTORY = '.cache/codegen';
const PROJECT_PATH = 'ios/Roamleaf.xcodeproj/project.pbxproj';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/roamleaf';
/** The directories whose Swift files each target must compile. */
const TARGET_DIRECTORIES = {
  Roamleaf: ['ios/Roamleaf', 'ios/Shared'],
  RoamleafWidgets: ['ios/RoamleafWidgets', 'ios/Shared'],
};
/** Values that TypeScript and native code each spell out, with the files that must agree on them. */
const SHARED_VALUES = [
  {
    pattern: /group\.app\.[\w.]+/,
    paths: [
      'src/adapters/widgets/shared-directory.ts',
      'ios/Shared/SharedStorage.swift',
      'ios/Roamleaf/Roamleaf.entitlements',
      'ios/RoamleafWidgets/RoamleafWidgets.entitlements',
    ],
  },
  {
    pattern: /(?<=(SNAPSHOT_VERSION|supportedVersion) = )\d+/,
    paths: ['src/lib/widgets/snapshot.ts', 'ios/Shared/WidgetSnapshot.swift'],
  },
  {
    pattern:
      /(?<=LINK_PREFIX = '|android:scheme="|CFBundleURLSchemes<\/key>\s+<array>\s+<string>)\w+/,
    paths: ['src/lib/navigation/links.ts', MANIFEST_PATH, 'ios/Roamleaf/Info.plist'],
  },
];

const readText = path => readFileSync(path, 'utf8');
const runCommand = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8', maxBuffer: 2 ** 26 });
const listFiles = (...patterns) =>
  runCommand('git', 'ls-files', '--cached', '--others', '--exclude-standard', ...patterns)
    .split('\n')
    .filter(existsSync);

function checkAutolinking() {
  const { dependencies } = JSON.parse(runCommand('npx', 'react-native', 'config'));
  const packageNames = Object.keys(JSON.parse(readText('package.json')).dependencies);
  const hasNativeCode = name =>
    ['android', 'ios'].some(directory => existsSync(join('node_modules', name, directory)));
  return packageNames
    .filter(name => hasNativeCode(name) && !(name in dependencies))
    .map(name => `${name} is not autolinked`);
}

function checkCodegen() {
  for (const platform of ['ios', 'android']) {
    runCommand(
      'node',
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '-p',
      '.',
      '-t',
      platform,
      '-o',
      join(CODEGEN_DIRECTORY, platform),
    );
  }
  return [];
}

/** Compares each module's method names with the generated specification; types stay unchecked. */
function checkModuleMethods() {
  const { modulesProvider } = JSON.parse(readText('package.json')).codegenConfig.ios;
  return Object.entries(modulesProvider).flatMap(([moduleName, className]) => {
    const specPath = runCommand('find', CODEGEN_DIRECTORY, '-name', `Native${moduleName}Spec.java`);
    const methodNames = readText(specPath.split('\n')[0]).match(
      /(?<=public abstract \S+ )\w+(?=\()/g,
    );
    const implementations = [
      [`ios/RoamleafModules/${className}.mm`, '- (void)'],
      [`${KOTLIN_DIRECTORY}/${moduleName.replace('Roamleaf', '')}Module.kt`, 'override fun '],
    ];
    return implementations.flatMap(([path, prefix]) =>
      methodNames
        .filter(name => !readText(path).includes(prefix + name))
        .map(name => `${path} does not implement ${name}`),
    );
  });
}

function checkXcodeProject() {
  const { objects } = parseProject(readText(PROJECT_PATH));
  return [...new Set(JSON.stringify(objects).match(/(?<=")[0-9A-FX]{24}(?=")/g))]
    .filter(id => !(id in objects))
    .map(id => `${PROJECT_PATH} refers to the missing object ${id}`);
}

function checkXcodeTargets() {
  const { objects } = parseProject(readText(PROJECT_PATH));
  const findTarget = name =>
    Object.values(objects).find(object => object.isa === 'PBXNativeTarget' && object.name === name);
  const listBuildFiles = (targetName, phaseType) =>
    findTarget(targetName)
      .buildPhases.filter(id => objects[id].isa === phaseType)
      .flatMap(id => objects[id].files)
      .map(id => basename(objects[objects[id].fileRef].path));

  const problems = Object.entries(TARGET_DIRECTORIES).flatMap(([name, directories]) =>
    listFiles(...directories.map(directory => `${directory}/*.swift`))
      .filter(path => !listBuildFiles(name, 'PBXSourcesBuildPhase').includes(basename(path)))
      .map(path => `The target ${name} does not compile ${path}`),
  );
  if (!listBuildFiles('Roamleaf', 'PBXCopyFilesBuildPhase').includes('RoamleafWidgets.appex'))
    problems.push('The target Roamleaf does not embed RoamleafWidgets.appex');

  const allSettings = Object.keys(TARGET_DIRECTORIES)
    .flatMap(name => objects[findTarget(name).buildConfigurationList].buildConfigurations)
    .map(id => objects[id].buildSettings);
  for (const key of ['MARKETING_VERSION', 'CURRENT_PROJECT_VERSION']) {
    if (new Set(allSettings.map(settings => settings[key])).size > 1)
      problems.push(`${key} differs between the targets`);
  }
  for (const key of ['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS']) {
    if (!allSettings.every(settings => existsSync(`ios/${settings[key]}`)))
      problems.push(`${key} names a missing file`);
  }
  return problems;
}

function checkSharedValues() {
  return SHARED_VALUES.flatMap(({ pattern, paths }) => {
    const values = paths.map(path => readText(path).match(pattern)?.[0]);
    const isConsistent = values.every(value => value !== undefined && value === values[0]);
    return isConsistent ? [] : [`${paths.join(', ')} disagree: ${values.join(', ')}`];
  });
}

function checkAndroidComponents() {
  const manifest = readText(MANIFEST_PATH);
  const problems = manifest
    .match(/(?<=<(application|activity|receiver)\s+android:name="\.)\w+/g)
    .filter(name => !existsSync(`${KOTLIN_DIRECTORY}/${name}.kt`))
    .map(name => `${MANIFEST_PATH} names the missing class ${name}`);
  if (!/"\.ShortcutActivity"[^>]*android:exported="false"/.test(manifest))
    problems.push('ShortcutActivity writes commands, so it must have android:exported="false"');
  return problems;
}

/** Parses the Java files that patch-package changes. It needs a JDK, and is skipped without one. */
function checkPatchedJavaSyntax() {
  const paths = listFiles('patches/*.patch').flatMap(
    path => readText(path).match(/(?<=^\+\+\+ b\/)\S+\.java/gm) ?? [],
  );
  const { error, status, stderr } = spawnSync(
    'javac',
    ['-proc:none', '-XDshould-stop.ifNoError=PARSE', ...paths],
    { encoding: 'utf8' },
  );
  if (error?.code === 'ENOENT') return null;
  return status === 0 ? [] : [stderr];
}

function checkSwiftSyntax() {
  registerDynamicLanguage({ swift });
  const hasError = path =>
    parse('swift', readText(path))
      .root()
      .find({ rule: { kind: 'ERROR' } }) !== null;
  return listFiles('ios/*.swift')
    .filter(hasError)
    .map(path => `${path} has a syntax error`);
}

function checkPropertyListsAndXml() {
  const parseFiles = (statement, paths) =>
    runCommand(
      'python3',
      '-c',
      `import plistlib, sys, xml.dom.minidom\nfor path in sys.argv[1:]: ${statement}`,
      ...paths,
    );
  parseFiles(
    'plistlib.load(open(path, "rb"))',
    listFiles('*.plist', '*.xcprivacy', '*.entitlements'),
  );
  parseFiles(
    'xml.dom.minidom.parse(path)',
    listFiles('android/*.xml', '*.storyboard', '*.xcscheme'),
  );
  return [];
}

for (const check of [
  checkAutolinking,
  checkCodegen,
  checkModuleMethods,
  checkXcodeProject,
  checkXcodeTargets,
  checkSharedValues,
  checkAndroidComponents,
  checkPatchedJavaSyntax,
  checkSwiftSyntax,
  checkPropertyListsAndXml,
]) {
  const problems = check();
  console.log(`${check.name}: ${problems === null ? 'skipped' : problems.join('\n') || 'ok'}`);
  if (problems?.length > 0) process.exitCode = 1;
}
