import type { Resolution } from '@homefolk/contract';
import type { ReportReason } from '@homefolk/contract/rules/safety';

/** Members and posts are named by their keys in `SeedIds`. */
export type SeedTarget =
  | { type: 'user' }
  | { type: 'post'; text: string; editedText?: string }
  | { type: 'comment'; post: string; text: string }
  | { type: 'group'; name: string; description: string }
  | { type: 'request'; recipient: string; note: string }
  | {
      type: 'message';
      recipient: string;
      note: string;
      lines: [sender: string, body: string][];
      reportedIndex: number;
    };

export interface SeedCase {
  author: string;
  ageHours: number;
  /** For a target that is older than the case. */
  targetAgeDays?: number;
  target: SeedTarget;
  reports: [reporter: string, reason: ReportReason, comment?: string][];
  /** Without one, the case stays in the queue. */
  resolution?: Resolution;
  appeal?: string;
}

export const SEED_CASES: SeedCase[] = [
  {
    author: 'victor',
    ageHours: 200,
    target: {
      type: 'comment',
      post: 'cvPost',
      text: 'Why look for work? My students make £900 a day from their phones.',
    },
    reports: [['emeka', 'spam']],
    resolution: {
      action: 'remove_content',
      reason: "Please do not advertise under other people's posts.",
    },
  },
  {
    author: 'sola',
    ageHours: 50,
    target: {
      type: 'post',
      text: 'URGENT: my mother is in hospital in Lagos. Send gift card codes and I will pay you back double.',
    },
    reports: [['temi', 'spam', 'This does not sound like her at all.']],
    resolution: {
      action: 'suspend',
      days: 14,
      alsoRemoveContent: true,
      reason:
        'Your post asked members for gift card codes, which is a known scam.',
    },
    appeal:
      'My phone was stolen on the bus that morning and I did not write this. I have a police reference and have changed my e-mail password.',
  },
  {
    author: 'dapo',
    ageHours: 26,
    target: {
      type: 'message',
      recipient: 'halima',
      note: 'Hello Halima, I visit Leeds often for work. Nice to meet you.',
      lines: [
        ['halima', 'Hello, nice to meet you too.'],
        ['dapo', 'Which part of Leeds are you in? What street?'],
        ['halima', 'I would rather not say.'],
        [
          'dapo',
          'I will find out anyway. Does your family know where you are?',
        ],
        ['halima', 'Please stop writing to me.'],
        ['dapo', 'We will see.'],
      ],
      reportedIndex: 3,
    },
    reports: [
      ['halima', 'harassment', 'He keeps asking where I live. I am scared.'],
    ],
  },
  {
    author: 'victor',
    ageHours: 21,
    target: {
      type: 'post',
      text: 'Send me £200 today and get £2,000 by Friday. Guaranteed. Only five places left!',
      editedText: 'Want to learn about trading? Message me.',
    },
    reports: [
      ['obinna', 'spam', 'My cousin paid him and got nothing back.'],
      ['bisi', 'spam'],
      ['uche', 'other', 'He changed the post after people complained.'],
    ],
  },
  {
    author: 'collins',
    ageHours: 15,
    target: { type: 'user' },
    reports: [
      ['zainab', 'fake_profile', 'The Home Office has no agents like this.'],
      ['efosa', 'spam'],
    ],
  },
  {
    author: 'bassam',
    ageHours: 11,
    target: {
      type: 'post',
      text: 'أمسية يوم السبت لقراءة رسائل المعتقلين، والدعوة مفتوحة للجميع.',
    },
    reports: [['ziad', 'inappropriate_content', 'هذا كلام سياسي.']],
  },
  {
    author: 'collins',
    ageHours: 8,
    target: {
      type: 'request',
      recipient: 'nneka',
      note: 'Your visa file has a problem. Pay £350 today and I will correct it before Monday.',
    },
    reports: [['nneka', 'spam']],
  },
  {
    author: 'victor',
    ageHours: 6,
    targetAgeDays: 45,
    target: {
      type: 'group',
      name: 'Naija Wealth Circle',
      description: 'Pay £50 to join, bring two friends and watch it grow.',
    },
    reports: [['kunle', 'spam', 'This is a pyramid scheme.']],
  },
  {
    author: 'tobi',
    ageHours: 4,
    target: { type: 'user' },
    reports: [['adaeze', 'underage', 'Year 10 means he is 14 or 15.']],
  },
];
