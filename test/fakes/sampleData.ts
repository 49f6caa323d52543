import { randomUUID } from 'node:crypto';
import type { Me, MediaRef } from '@homefolk/contract';
import type { LocalMedia } from '../../mobile/src/device';

export const FAKE_SERVER_URL = 'https://homefolk.test';

export function buildMediaRef(overrides: Partial<MediaRef> = {}): MediaRef {
  const key = randomUUID();
  const url = `${FAKE_SERVER_URL}/media/${key}`;
  return {
    key,
    kind: 'image',
    width: 800,
    height: 600,
    durationSec: null,
    url,
    previewUrl: url,
    thumbnailUrl: url,
    ...overrides,
  };
}

export function buildLocalMedia(
  overrides: Partial<LocalMedia> = {},
): LocalMedia {
  return {
    kind: 'image',
    uri: `file:///picked/${randomUUID()}`,
    mimeType: 'image/jpeg',
    width: 800,
    height: 600,
    sizeBytes: 50_000,
    ...overrides,
  };
}

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: randomUUID(),
    isOnboarded: true,
    firstName: 'Amara',
    birthDate: '1996-04-12',
    age: 30,
    bio: '',
    homeCountry: 'NG',
    cultureTags: [],
    languages: ['en'],
    lookingFor: ['friends'],
    photos: [buildMediaRef()],
    profession: null,
    arrivalYear: null,
    bornHere: false,
    appLocale: 'en',
    timeZone: 'Europe/London',
    currentCountry: 'GB',
    city: 'Manchester',
    cityId: 2643123,
    locationMode: 'manual',
    verification: 'none',
    verifiedPhotoKeys: [],
    privateBrowsing: false,
    paused: false,
    showVerifiedOnly: false,
    requestPolicy: 'everyone',
    role: 'member',
    status: 'active',
    isPremium: false,
    premiumUntil: null,
    boostUntil: null,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}
