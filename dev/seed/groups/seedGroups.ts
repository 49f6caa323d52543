interface SeedGroup {
  name: string;
  description: string;
  listed: boolean;
  owner: string;
  members: string[];
  joinRequest?: { sender: string; note: string };
}

/** Each group's id is stored in `SeedIds` under its key. */
export const SEED_GROUPS: Record<string, SeedGroup> = {
  naijaInManchester: {
    name: 'Naija in Manchester',
    description:
      'Questions, tips and plans for Nigerians in and around Manchester. Newcomers, ask us anything.',
    listed: true,
    owner: 'emeka',
    members: ['amara', 'tunde', 'ngozi', 'funmi', 'aisha', 'segun'],
  },
  naijaParents: {
    name: 'Naija parents',
    description:
      'School places, childcare swaps and Saturday language classes for the little ones.',
    listed: true,
    owner: 'kemi',
    members: ['funmi', 'segun'],
  },
  sundayFootball: {
    name: 'Sunday five-a-side',
    description:
      'Friendly football every Sunday, then suya. All levels are welcome, keepers most of all.',
    listed: true,
    owner: 'tunde',
    members: ['chidi', 'bayo', 'emeka'],
    joinRequest: {
      sender: 'uche',
      note: 'I kept goal for my university. I even have gloves.',
    },
  },
  syriansInBerlin: {
    name: 'سوريون في برلين',
    description:
      'أسئلة السكن والأوراق والعمل، ولقاء شهري على فنجان قهوة. أهلًا بالقادمين الجدد.',
    listed: true,
    owner: 'layla',
    members: ['omar', 'sami', 'rima', 'nour'],
    joinRequest: {
      sender: 'yara',
      note: 'مرحبًا، أنا يارا. أحب أن أتعرف إلى سوريين في المدينة وأحضر لقاءكم القادم.',
    },
  },
  fridayMusic: {
    name: 'سهرة الجمعة',
    description: 'عود وغناء وقدود حلبية مساء كل جمعة. لا يُشترط الصوت الجميل.',
    listed: true,
    owner: 'sami',
    members: ['hadi'],
  },
  ukrainiansInWarsaw: {
    name: 'Свої у Варшаві',
    description: '',
    listed: false,
    owner: 'olena',
    members: ['taras', 'iryna'],
  },
  boardGames: {
    name: 'Настільні ігри щочетверга',
    description:
      'Граємо, п’ємо чай і говоримо українською. Правила пояснимо на місці.',
    listed: true,
    owner: 'taras',
    members: ['andriy'],
  },
  venezuelansInMadrid: {
    name: 'Panas en Madrid',
    description: 'Trámites, pisos y arepas. Quedamos un domingo al mes.',
    listed: true,
    owner: 'jose',
    members: ['valentina'],
  },
};
