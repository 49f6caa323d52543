import type { Point } from '@homefolk/contract/rules/distance';

const ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
const BITS_PER_CHARACTER = 5;

export function encodeGeohash(point: Point, length: number): string {
  const lngRange = { value: point.lng, min: -180, max: 180 };
  const latRange = { value: point.lat, min: -90, max: 90 };
  let geohash = '';
  let characterIndex = 0;
  for (let bitCount = 1; geohash.length < length; bitCount += 1) {
    const range = bitCount % 2 === 1 ? lngRange : latRange;
    const midpoint = (range.min + range.max) / 2;
    const isUpperHalf = range.value >= midpoint;
    range[isUpperHalf ? 'min' : 'max'] = midpoint;
    characterIndex = characterIndex * 2 + Number(isUpperHalf);
    if (bitCount % BITS_PER_CHARACTER === 0) {
      geohash += ALPHABET.charAt(characterIndex);
      characterIndex = 0;
    }
  }
  return geohash;
}
