import { isDeepStrictEqual } from 'node:util';
import type { LocationInput, Me } from '@homefolk/contract';
import type { Point } from '@homefolk/contract/rules/distance';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { chooseCell, getCellCentre } from './cells';
import { getCity, getNearestCity } from './cities';
import { findCountry } from './countries';
import { encodeGeohash } from './geohash';

interface MemberLocation {
  mode: NonNullable<Me['locationMode']>;
  /** The point from which the member measures. */
  origin: Point;
  /** The point to which other members measure. */
  cell: Point;
  country: string;
  cityId: number;
  cityName: string;
}

type DeviceFix = Exclude<LocationInput, { cityId: number }>;

/** Three decimals are about 100 m. A more precise fix is never stored. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(3));
}

function resolveManualCity(cityId: number): MemberLocation {
  const { name, country, lat, lng } = getCity(cityId);
  return {
    mode: 'manual',
    origin: { lat, lng },
    cell: getCellCentre({ lat, lng }),
    country,
    cityId,
    cityName: name,
  };
}

function resolveDeviceFix(
  fix: DeviceFix,
  previous: MemberLocation | undefined,
): MemberLocation {
  const origin = {
    lat: roundCoordinate(fix.lat),
    lng: roundCoordinate(fix.lng),
  };
  const country = findCountry(origin) ?? previous?.country ?? null;
  const city = getNearestCity(origin, country);
  const isAtCityCentre =
    fix.showAtCityCentre ?? previous?.mode === 'city_centre';
  return {
    mode: isAtCityCentre ? 'city_centre' : 'device',
    origin,
    cell: isAtCityCentre
      ? getCellCentre(city)
      : chooseCell(origin, previous?.cell ?? null),
    country: country ?? city.country,
    cityId: city.id,
    cityName: city.name,
  };
}

/**
 * Stores the position, cell, city and current country that follow from `input`, and returns whether
 * any of them changed. Call it in a transaction.
 */
export async function applyLocation(
  { db }: Context,
  userId: string,
  input: LocationInput,
): Promise<boolean> {
  const previous = await db.queryOptional<MemberLocation>(sql`
    SELECT location_mode AS mode, current_country AS country, city_id, city AS city_name,
      json_build_object('lat', last_lat, 'lng', last_lng) AS origin,
      json_build_object('lat', cell_lat, 'lng', cell_lng) AS cell
    FROM users
    WHERE id = ${userId} AND cell_lat IS NOT NULL
    FOR NO KEY UPDATE`);
  const location =
    'cityId' in input
      ? resolveManualCity(input.cityId)
      : resolveDeviceFix(input, previous);
  if (isDeepStrictEqual(location, previous)) {
    return false;
  }
  const { mode, origin, cell, country, cityId, cityName } = location;
  await db.execute(sql`
    UPDATE users
    SET location_mode = ${mode}, current_country = ${country}, city_id = ${cityId}, city = ${cityName},
      last_lat = ${origin.lat}, last_lng = ${origin.lng}, geohash5 = ${encodeGeohash(origin, 5)},
      cell_lat = ${cell.lat}, cell_lng = ${cell.lng}
    WHERE id = ${userId}`);
  return true;
}
