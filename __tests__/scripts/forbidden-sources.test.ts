import {findForbiddenSources} from '../../scripts/bundle/forbidden-sources';

test('only the project’s own dev and server directories are forbidden in a phone bundle', () => {
  const sources = [
    '/dev/isvak/App.tsx',
    '/dev/isvak/dev/fakes/index.ts',
    'server/app.ts',
    '/dev/isvak/node_modules/a/server/b.js',
    '/dev/isvak/services/store.ts',
  ];
  expect(findForbiddenSources(sources, '/dev/isvak')).toEqual([
    'dev/fakes/index.ts',
    'server/app.ts',
  ]);
});
