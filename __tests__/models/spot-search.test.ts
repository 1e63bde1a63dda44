import starterSpots from '../../assets/spots.json';
import {createSpotIndex, searchSpots} from '../../models';
import {hasPublicData, readFullSpotList} from '../support/public-data';

const spotLists = [
  ['starter list', starterSpots],
  ...(hasPublicData ? [['full list', readFullSpotList()]] : []),
];

describe.each(spotLists)('%s', (_, spots) => {
  const spotIndex = createSpotIndex(spots);

  test.each([
    ['tromso', 'Tromsø'],
    ['tromsoe', 'Tromsø'],
    ['TROMSÖ', 'Tromsø'],
    ['tromso\u0308', 'Tromsø'],
    ['århus', 'Aarhus'],
    ['Ålborg', 'Aalborg'],
    ['baerum', 'Bærum'],
    ['Bärum', 'Bærum'],
    ['goeteborg', 'Göteborg'],
    ['kobenhavn', 'København'],
  ])('%j finds the spots in %s', (query, municipality) => {
    const expectedSpots = spots.filter(
      spot => spot.municipality === municipality,
    );
    expect(
      new Set(searchSpots(spotIndex, query).slice(0, expectedSpots.length)),
    ).toEqual(new Set(expectedSpots));
  });

  test.each([
    ['sorenga', 'Sørenga Sjøbad'],
    ['  sjøbad   SØRENGA ', 'Sørenga Sjøbad'],
    ['bergen nordnes', 'Nordnes sjøbad'],
    ['ribersborg-kallbadhuset', 'Ribersborg, Kallbadhuset'],
    ['islandsbrygge', 'Islands Brygge Havnebad'],
    ['permanente', 'Den Permanente'],
  ])('%j ranks %s first', (query, expectedName) => {
    expect(searchSpots(spotIndex, query)[0].name).toBe(expectedName);
  });

  test('a spot stays in the results while its name is typed, and its exact name ranks first', () => {
    const step = Math.ceil(spots.length / 150);
    for (const spot of spots.filter((_spot, index) => index % step === 0)) {
      for (let length = 1; length <= spot.name.length; length++) {
        expect(
          searchSpots(spotIndex, spot.name.slice(0, length)).includes(spot),
        ).toBe(true);
      }
    }
    expect(
      spots.filter(
        spot =>
          searchSpots(spotIndex, spot.name)[0].name.toLowerCase() !==
          spot.name.toLowerCase(),
      ),
    ).toEqual([]);
  });

  test('a blank query matches every spot, and an unknown word none', () => {
    expect(searchSpots(spotIndex, ' ')).toHaveLength(spots.length);
    expect(searchSpots(spotIndex, 'qqq(*')).toEqual([]);
  });
});

test('exact names and municipalities rank before prefixes, word prefixes and substrings', () => {
  const spots = [
    ['Sandvik', 'Oslo'],
    ['Odden', 'Vikna'],
    ['Store Vika', 'Oslo'],
    ['Vikstrand', 'Oslo'],
    ['Odden', 'Vik'],
    ['Vik', 'Oslo'],
  ].map(([name, municipality]) => ({name, municipality}));
  expect(searchSpots(createSpotIndex(spots), 'vik')).toEqual(
    [...spots].reverse(),
  );
});
