import spots from '../../assets/spots.json';
import {createClusterLookup} from '../../services/map/clusters';
import {fitCamera} from '../../services/map/viewport';
import {SEA_SPOT} from '../support/records';

const SIZE = {width: 360, height: 480};
const listClusters = createClusterLookup(spots);

test('the fitted camera shows every spot in a few clusters', () => {
  const clusters = listClusters(fitCamera(spots, SIZE), SIZE);
  expect(clusters.length).toBeLessThan(15);
  expect(
    clusters.reduce((total, cluster) => total + (cluster.spotCount ?? 1), 0),
  ).toBe(spots.length);
});

test('a close view has only the spots inside it', () => {
  expect(
    listClusters({...SEA_SPOT, zoom: 15}, SIZE).map(cluster => cluster.spot),
  ).toEqual([SEA_SPOT]);
});
