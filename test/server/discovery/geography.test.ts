import cityRows from '@homefolk/contract/data/generated/cities.json';
import { parseCityRow } from '@homefolk/contract/rules/cities';
import { calculateDistanceKm } from '@homefolk/contract/rules/distance';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  chooseCell,
  getCellCentre,
} from '../../../server/src/services/discovery/cells';
import { getNearestCity } from '../../../server/src/services/discovery/cities';
import { findCountry } from '../../../server/src/services/discovery/countries';
import { encodeGeohash } from '../../../server/src/services/discovery/geohash';
import { offsetPoint } from '../../support/discovery';

const between = (min, max) =>
  fc
    .integer({ min: Math.round(min * 1e5), max: Math.round(max * 1e5) })
    .map(value => value / 1e5);
const anyPoint = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });
const inhabitedPoint = fc.record({
  lat: between(-80, 80),
  lng: between(-179, 179),
});
const bearing = between(0, 2 * Math.PI);

const movePoint = (point, distanceKm, angle) =>
  offsetPoint(
    point,
    distanceKm * Math.cos(angle),
    distanceKm * Math.sin(angle),
  );

describe('cells', () => {
  test('a point is at most half a diagonal from its cell centre', () => {
    fc.assert(
      fc.property(inhabitedPoint, point => {
        expect(calculateDistanceKm(point, getCellCentre(point))).toBeLessThan(
          1.42,
        );
      }),
    );
  });

  test('a centre belongs to its own cell, at the poles and the antimeridian too', () => {
    fc.assert(
      fc.property(anyPoint, point => {
        const centre = getCellCentre(point);
        expect(getCellCentre(centre)).toEqual(centre);
      }),
      { examples: [[{ lat: 90, lng: 180 }], [{ lat: -90, lng: -180 }]] },
    );
  });

  test('cells are 2 km wide at every latitude', () => {
    fc.assert(
      fc.property(inhabitedPoint, point => {
        const centre = getCellCentre(point);
        const easternCentre = getCellCentre(offsetPoint(centre, 0, 2));
        expect(calculateDistanceKm(centre, easternCentre)).toBeCloseTo(2, 2);
      }),
    );
  });

  test('a cell is kept for a fix within 1.7 km of its centre', () => {
    fc.assert(
      fc.property(
        inhabitedPoint,
        between(0, 1.69),
        bearing,
        (point, distanceKm, angle) => {
          const cell = getCellCentre(point);
          expect(chooseCell(movePoint(cell, distanceKm, angle), cell)).toEqual(
            cell,
          );
        },
      ),
    );
  });

  test('a fix beyond 1.7 km gets its own cell', () => {
    fc.assert(
      fc.property(
        inhabitedPoint,
        between(1.71, 10),
        bearing,
        (point, distanceKm, angle) => {
          const cell = getCellCentre(point);
          const fix = movePoint(cell, distanceKm, angle);
          expect(chooseCell(fix, cell)).toEqual(getCellCentre(fix));
        },
      ),
    );
  });
});

describe('countries', () => {
  test.each([
    ['Manchester', 53.48, -2.24, 'GB'],
    ['Simferopol', 44.957, 34.111, 'UA'],
    ['Sevastopol', 44.608, 33.521, 'UA'],
    ['Kyrenia', 35.336, 33.317, 'CY'],
    ['the Nicosia buffer zone', 35.15, 33.277, 'CY'],
    ['Laayoune', 27.142, -13.188, 'EH'],
    ['Dakhla', 23.685, -15.958, 'EH'],
    ['Tarfaya', 27.939, -12.926, 'MA'],
    ['Ceuta', 35.889, -5.32, 'ES'],
    ['Las Palmas', 28.1, -15.413, 'ES'],
    ['Ascension Island', -7.93, -14.41, 'SH'],
    ['Pristina', 42.673, 21.167, 'XK'],
    ['Hong Kong', 22.278, 114.175, 'HK'],
    ['San Juan', 18.466, -66.106, 'PR'],
    ['the Atlantic', 40, -40, null],
  ])('%s (%d, %d) is in %s', (_name, lat, lng, country) => {
    expect(findCountry({ lat, lng })).toBe(country);
  });

  test('the country agrees with GeoNames for 99.9% of cities', () => {
    const cities = cityRows.map(parseCityRow);
    const mismatches = cities.filter(
      city => findCountry(city) !== city.country,
    );
    expect(mismatches.length / cities.length).toBeLessThan(0.001);
  });
});

test.each([
  ['Islington', 51.536, -0.103, 'GB', 'London'],
  ['Bolton', 53.583, -2.433, 'GB', 'Bolton'],
  ['the German bank opposite Strasbourg', 48.575, 7.805, 'DE', 'Kehl'],
])(
  'the nearest city to %s (%d, %d, %s) is %s',
  (_name, lat, lng, country, cityName) => {
    expect(getNearestCity({ lat, lng }, country).name).toBe(cityName);
  },
);

test.each([
  [42.605, -5.603, 'ezs42'],
  [57.64911, 10.40744, 'u4pru'],
])('the geohash of (%d, %d) is %s', (lat, lng, geohash) => {
  expect(encodeGeohash({ lat, lng }, 5)).toBe(geohash);
});
