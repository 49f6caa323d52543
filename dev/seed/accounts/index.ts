import { storeIdentity } from '../../../server/src/services/accounts/identities';
import type { SeedStep } from '../seedStep';

const LOGIN_NAMES = [
  'amara tunde ngozi emeka chidi funmi aisha kemi segun ifeoma',
  'layla omar sami rima nour karim',
  'olena taras iryna andriy',
  'nusrat rahim farhana',
  'mei wei jing',
  'valentina jose camila',
  'grace',
].flatMap(names => names.split(' '));

/** Lets each named member sign in as NAME@homefolk.example. */
const seedEmailIdentities: SeedStep = async (context, ids) => {
  for (const name of LOGIN_NAMES) {
    await storeIdentity(context, ids.get(name), {
      method: 'email',
      identifier: `${name}@homefolk.example`,
    });
  }
};

export const accountsSeedSteps: SeedStep[] = [seedEmailIdentities];
