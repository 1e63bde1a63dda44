import {readFile, rename, writeFile} from 'node:fs/promises';
import {
  COUNTRIES,
  getErrorMessage,
  spotListSchema,
  type Country,
  type Spot,
} from '../../models';
import {mergeSpots, validateSpots} from './merge';
import {havPublisher} from './publishers/hav';
import {overpassPublisher} from './publishers/overpass';
import {pulsPublisher} from './publishers/puls';

const PUBLISHERS = [havPublisher, pulsPublisher, overpassPublisher];
/** A download with no more than this share of a country's listed spots counts as partial. */
const MIN_DOWNLOADED_SHARE = 0.5;

function countSpots(spots: Spot[], country: Country): number {
  return spots.filter(spot => spot.country === country).length;
}

/** Merges each publisher's spots into `spotsFile`, and returns one message per failed publisher. */
export async function downloadSpots(
  spotsFile: string,
  environment: NodeJS.ProcessEnv,
  reportProgress: (line: string) => void,
): Promise<string[]> {
  let spots = spotListSchema.parse(
    JSON.parse(await readFile(spotsFile, 'utf8')),
  );
  const failures: string[] = [];

  for (const publisher of PUBLISHERS) {
    const {name, country, urlVariable, defaultUrl} = publisher;
    reportProgress(`${country}: downloading from ${name}`);
    try {
      const publishedSpots = await publisher.fetchSpots(
        environment[urlVariable] || defaultUrl,
      );
      const validSpots = validateSpots(publishedSpots, publisher);
      const listedCount = countSpots(spots, country);
      if (validSpots.length <= listedCount * MIN_DOWNLOADED_SHARE) {
        throw new Error(
          `partial response: ${validSpots.length} valid spots, and the list has ${listedCount}`,
        );
      }
      spots = mergeSpots(spots, validSpots);
      const invalidCount = publishedSpots.length - validSpots.length;
      reportProgress(
        `${country}: ${publishedSpots.length} received, ${invalidCount} invalid, ${countSpots(spots, country) - listedCount} added`,
      );
    } catch (error) {
      failures.push(
        `${country} is unchanged, because ${name} failed: ${getErrorMessage(error)}`,
      );
    }
  }

  // One spot per line keeps diffs readable, and the rename keeps an interrupted write from truncating the list.
  await writeFile(
    `${spotsFile}.tmp`,
    `[\n${spots.map(spot => JSON.stringify(spot)).join(',\n')}\n]\n`,
  );
  await rename(`${spotsFile}.tmp`, spotsFile);
  reportProgress(
    `${spots.length} spots: ${COUNTRIES.map(country => `${country} ${countSpots(spots, country)}`).join(', ')}`,
  );
  return failures;
}
