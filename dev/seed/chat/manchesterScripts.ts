import type { ConversationScript } from './conversationScript';

export const MANCHESTER_SCRIPTS: ConversationScript[] = [
  {
    channel: 'naijaInManchester',
    ageHours: 50,
    lines: [
      [
        'emeka',
        'The forecast says the weekend will be dry. In Manchester! We must not waste it.',
        { reactions: { tunde: '😂', aisha: '😂' } },
      ],
      [
        'emeka',
        'Which day for the picnic?',
        {
          poll: {
            Saturday: ['emeka', 'funmi', 'ngozi', 'segun'],
            'Sunday, after church': ['tunde'],
            'Next weekend': ['aisha'],
          },
        },
      ],
      [
        'funmi',
        'Practice run. On the day there will be enough for thirty.',
        {
          picture: 'jollof',
          reactions: { amara: '❤️', ngozi: '❤️', segun: '❤️', tunde: '😮' },
        },
      ],
      [
        'tunde',
        'Thirty people, or me twice?',
        { replyToIndex: 2, reactions: { funmi: '😂' } },
      ],
      ['segun', 'I will bring the speaker and two mats.'],
    ],
  },
  {
    channel: 'naijaInManchester',
    ageHours: 26,
    lines: [
      [
        'emeka',
        'Picnic on Saturday, 2 pm, Platt Fields',
        {
          pinnedBy: 'emeka',
          reactions: { amara: '👍', funmi: '👍', segun: '👍' },
        },
      ],
      [
        'aisha',
        'My shift ends at three. Please hide some dodo from Tunde for me.',
      ],
    ],
  },
  {
    channel: 'naijaInManchester',
    ageHours: 0.1,
    lines: [
      ['ngozi', 'Does anyone know a GP taking new patients?'],
      [
        'emeka',
        'Try the one by the library. No proof of address needed.',
        { reactions: { ngozi: '🙏', funmi: '🙏', aisha: '🙏', segun: '🙏' } },
      ],
      ['amara', 'I can walk you there tomorrow.', { replyToIndex: 0 }],
      ['amara', "Is 10 o'clock good?"],
      ['ngozi', 'Perfect. Daalụ, Amara!'],
      [
        'aisha',
        'You can fill in the form before you go: https://www.nhs.uk/nhs-services/gps/',
      ],
    ],
    unreadCounts: { amara: 2, tunde: 6 },
  },
  {
    channel: 'amara+tunde',
    ageHours: 140,
    lines: [
      ['tunde', 'Amara! Yes to coffee. How is the ward treating you?'],
      [
        'amara',
        'Three nights in a row. I have forgotten what the sun looks like.',
      ],
      [
        'tunde',
        'That is not the nights. That is Manchester.',
        { replyToIndex: 1, reactions: { amara: '😂' } },
      ],
    ],
  },
  {
    channel: 'amara+tunde',
    ageHours: 1.5,
    lines: [
      ['amara', 'I am finally off on Thursday.'],
      [
        'tunde',
        'Then Thursday it is. There is a place in Rusholme that does real puff-puff.',
      ],
      ['tunde', 'Half past four?'],
    ],
    unreadCounts: { amara: 2 },
  },
  {
    channel: 'amara+ngozi',
    ageHours: 23,
    lines: [
      [
        'ngozi',
        'Yes please! I have been making egusi with spinach and telling nobody.',
      ],
      [
        'amara',
        'Your secret is safe. Longsight market, the stall at the very back. Go before eleven.',
        { pinnedBy: 'ngozi' },
      ],
      [
        'ngozi',
        'Look what I found!',
        { picture: 'market', reactions: { amara: '❤️' } },
      ],
      ['amara', 'Now you live here properly.'],
    ],
  },
  {
    channel: 'funmi+amara',
    ageHours: 5,
    lines: [
      ['amara', 'I would love to. What are you reading?'],
      ['funmi', 'Half of a Yellow Sun. Two of us have even started it.'],
      ['amara', 'What can I bring?'],
      ['funmi', 'Only an empty container, for the leftovers.'],
    ],
    unreadCounts: { amara: 1 },
  },
  {
    channel: 'emeka+amara',
    ageHours: 75,
    lines: [
      [
        'amara',
        'Thank you, sir. There is a senior post open on my ward, and I am thinking of applying.',
      ],
      [
        'emeka',
        'Apply. Keep it to two pages, and put your years in Enugu near the top. They count.',
      ],
      [
        'emeka',
        'And no more "sir", please. I feel old enough.',
        { reactions: { amara: '😂' } },
      ],
    ],
  },
  {
    channel: 'aisha+amara',
    ageHours: 120,
    lines: [
      ['amara', 'How slow is very slow?'],
      ['aisha', 'Last week a man with a pram overtook me.'],
      ['amara', 'Then I am in.'],
    ],
  },
];
