import {execSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import spots from '../../assets/spots.json';
import {findForbiddenSources} from './forbidden-sources';

const MIN_RELEASE_SPOT_COUNT = 3000;

for (const platform of ['android', 'ios']) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  mkdirSync(outputDirectory, {recursive: true});
  execSync(
    `react-native bundle --platform ${platform} --dev false --entry-file index.js --bundle-output ${bundlePath} ` +
      `--sourcemap-output ${bundlePath}.map --assets-dest ${outputDirectory}`,
    {stdio: ['ignore', 'ignore', 'inherit']},
  );

  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = findForbiddenSources(sources, process.cwd());
  if (forbiddenSources.length > 0) {
    console.error(
      `${bundlePath} contains development or server code: ${forbiddenSources.join(', ')}`,
    );
    process.exit(1);
  }
  console.log(
    `${bundlePath}: ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB, ${sources.length} modules`,
  );
}

const advice =
  spots.length < MIN_RELEASE_SPOT_COUNT
    ? '. Run npm run spots:download before a release.'
    : '';
console.log(`Bundled spots: ${spots.length}${advice}`);
