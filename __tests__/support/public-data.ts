import {readFileSync} from 'node:fs';
import path from 'node:path';

export const hasPublicData = Boolean(process.env.TEST_DATA_DIRECTORY);

export function readPublicData(relativePath) {
  return readFileSync(
    path.join(process.env.TEST_DATA_DIRECTORY, relativePath),
    'utf8',
  );
}

export function readFullSpotList() {
  return JSON.parse(readPublicData('spots.json'));
}

/** Returns an `overrideResponse` for the forecast stand-in that replays recorded bodies. */
export function replayMetResponses(fileNamesByProduct) {
  return ({product}) => ({
    status: 200,
    body: readPublicData(`met/${fileNamesByProduct[product]}`),
  });
}
