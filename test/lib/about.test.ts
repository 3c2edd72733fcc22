import { APP_VERSION, LIBRARIES } from '@/lib/about/about.generated';
import manifest from '../../package.json';

describe('the output of scripts/generate-about.mjs', () => {
  it('has the version of package.json', () => {
    expect(APP_VERSION).toBe(manifest.version);
  });

  it('credits every dependency', () => {
    expect(LIBRARIES.map(library => library.name)).toEqual(Object.keys(manifest.dependencies));
  });
});
