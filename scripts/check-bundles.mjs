// Builds both release bundles with Metro, and fails if one contains development or test code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = '.cache/bundles';

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const options = ['--platform', platform, '--dev', 'false', '--entry-file', 'index.js'];
  const outputs = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  execFileSync('npx', ['react-native', 'bundle', ...options, ...outputs], { stdio: 'inherit' });

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sources.filter(source =>
    /^(dev|test|e2e)\//.test(relative('.', source)),
  );
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or e2e/`);
}
