// Checks what can be checked without Xcode or the Android SDK. None of this type-checks native code.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { parse as parseProject } from '@bacons/xcode/json';

const CODEGEN_DIRECTORY = '.cache/codegen';
const PROJECT_PATH = 'ios/Roamleaf.xcodeproj/project.pbxproj';

const runCommand = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8', maxBuffer: 2 ** 26 });
const listFiles = (...patterns) =>
  runCommand('git', 'ls-files', '--cached', '--others', '--exclude-standard', ...patterns)
    .split('\n')
    .filter(existsSync);

function checkAutolinking() {
  const { dependencies } = JSON.parse(runCommand('npx', 'react-native', 'config'));
  const packageNames = Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies);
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

function checkXcodeProject() {
  const source = readFileSync(PROJECT_PATH, 'utf8');
  const { objects } = parseProject(source);
  const danglingIds = [
    ...new Set(JSON.stringify(objects).match(/(?<=")[0-9A-FX]{24}(?=")/g)),
  ].filter(id => !(id in objects));
  // The modules pod lists its sources by pattern.
  const unlistedFiles = listFiles('ios/*.swift', ':!ios/RoamleafModules').filter(
    path => !source.includes(path.split('/').at(-1)),
  );
  return [
    ...danglingIds.map(id => `${PROJECT_PATH} refers to the missing object ${id}`),
    ...unlistedFiles.map(path => `${path} is not in the Xcode project`),
  ];
}

function checkSwiftSyntax() {
  registerDynamicLanguage({ swift });
  const hasError = path =>
    parse('swift', readFileSync(path, 'utf8'))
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
  checkXcodeProject,
  checkSwiftSyntax,
  checkPropertyListsAndXml,
]) {
  const problems = check();
  console.log(`${check.name}: ${problems.length === 0 ? 'ok' : problems.join('\n')}`);
  if (problems.length > 0) process.exitCode = 1;
}
