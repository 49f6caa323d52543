import { addMilliseconds, DAY_MS } from '@homefolk/contract/rules/time';
import { storeIdentity } from '../../../server/src/services/accounts/identities';
import { readMemberRows } from '../discovery/memberRows';
import { drawPortrait } from '../discovery/portraits';
import { insertMember } from '../insertMember';
import { createPastContext, type SeedStep } from '../seedStep';

/** Far enough from Manchester to keep these members off the test logins' first Discover page. */
const BRISTOL = { lat: 51.4545, lng: -2.5879 };

/** `portraitOf` names the seeded member whose hair and skin the portrait takes. */
const REPORTED_MEMBERS = [
  {
    name: 'victor',
    firstName: 'Victor',
    age: 34,
    portraitOf: 'emeka',
    bio: 'Forex mentor. I help our people reach financial freedom.',
  },
  {
    name: 'dapo',
    firstName: 'Dapo',
    age: 39,
    portraitOf: 'kunle',
    bio: 'Ibadan born. Straight talker.',
  },
  {
    name: 'collins',
    firstName: 'Barrister Collins',
    age: 51,
    portraitOf: 'segun',
    bio: 'Official Home Office agent. Visa approval in 48 hours, guaranteed. Send a photo of your passport to begin.',
  },
  {
    name: 'tobi',
    firstName: 'Tobi',
    age: 18,
    portraitOf: 'bayo',
    bio: 'Year 10. FIFA and Afrobeats. Just moved here with my mum.',
  },
  {
    name: 'sola',
    firstName: 'Sola',
    age: 31,
    portraitOf: 'nneka',
    bio: 'I bake meat pies and puff-puff for parties.',
  },
];

export const seedReportedMembers: SeedStep = async (context, ids) => {
  const rows = await readMemberRows();
  for (const { name, firstName, age, portraitOf, bio } of REPORTED_MEMBERS) {
    const portraits = rows
      .filter(row => row.name === portraitOf)
      .map(row => drawPortrait({ ...row, name }));
    const birthTime = addMilliseconds(context.clock.now(), -age * 366 * DAY_MS);
    const id = await insertMember(createPastContext(context, 60 * DAY_MS), {
      firstName,
      bio,
      birthDate: birthTime.toISOString().slice(0, 10),
      location: BRISTOL,
      photos: await Promise.all(portraits),
    });
    ids.set(name, id);
  }
  await storeIdentity(context, ids.get('sola'), {
    method: 'email',
    identifier: 'sola@homefolk.example',
  });
};
