import type { SeedPost } from '../seedPost';

export const NIGERIAN_POSTS: SeedPost[] = [
  {
    name: 'jollofPost',
    author: 'amara',
    ageHours: 2,
    text: 'Met Funmi and Ngozi here last month. Today we cooked jollof for thirty!',
    topic: 'food',
    pictures: ['jollof', 'fritters'],
    likeCount: 21,
    comments: [
      {
        author: 'funmi',
        text: 'And not one grain was left.',
        replies: [
          { author: 'amara', text: 'Next time we borrow the bigger pot.' },
        ],
      },
      {
        author: 'tunde',
        text: 'Thirty people and nobody called me?',
        replies: [
          {
            author: 'ngozi',
            text: 'You were at football. We saved you puff-puff.',
          },
          { author: 'tunde', text: 'All is forgiven.' },
        ],
      },
      { author: 'kemi', text: 'I can smell it from here.' },
    ],
  },
  {
    name: 'cvPost',
    author: 'emeka',
    ageHours: 5,
    text: 'Happy to read CVs for anyone who has just arrived. Twelve years in engineering here.',
    topic: 'work',
    likeCount: 17,
    comments: [
      {
        author: 'ngozi',
        text: 'Does public health count?',
        replies: [
          {
            author: 'emeka',
            text: 'Of course. Send me a request and we will go through it.',
          },
        ],
      },
      {
        author: 'bayo',
        text: 'He read mine in June. I had two interviews by July.',
      },
    ],
  },
  {
    author: 'ngozi',
    ageHours: 9,
    text: 'Does anyone know a GP taking new patients near Fallowfield? I have no proof of address yet.',
    topic: 'health',
    isQuestion: true,
    likeCount: 6,
    comments: [
      {
        author: 'chidi',
        text: 'Until you are registered, any pharmacy can help with small things.',
      },
      {
        author: 'aisha',
        text: 'You do not need proof of address or ID to register. Try the practice by the library, and ask for the registration form at the desk.',
        isHelpful: true,
        replies: [
          { author: 'ngozi', text: 'Registered this morning. Thank you!' },
        ],
      },
    ],
  },
  {
    name: 'footballMeetup',
    author: 'tunde',
    ageHours: 22,
    text: 'All levels welcome, and we still need a keeper. Bring a dark shirt and a light one.',
    meetup: {
      title: 'Five-a-side on Sunday',
      place: 'Platt Fields Park, pitch 2',
      weekday: 0,
      hour: 10,
      limit: 9,
      guests: ['osas', 'chidi', 'musa', 'bayo', 'yusuf'],
    },
    likeCount: 9,
    comments: [
      { author: 'osas', text: 'I will go in goal if nobody shoots hard.' },
    ],
  },
  {
    author: 'amara',
    ageHours: 27,
    text: 'My landlord wants to keep the deposit for "general wear". Has anyone challenged this and won?',
    topic: 'housing',
    isQuestion: true,
    likeCount: 4,
    comments: [
      {
        author: 'segun',
        text: 'Ask which scheme protects the deposit, and open a dispute there. It is free. Send your move-in photos.',
      },
      {
        author: 'ebiere',
        text: 'I got all of mine back that way. It took five weeks.',
      },
    ],
  },
  {
    author: 'ifeoma',
    ageHours: 31,
    text: 'I drew our city the way my grandmother describes it on the phone to Owerri: cold, but with good light.',
    pictures: ['sunset', 'dusk', 'autumn'],
    likeCount: 14,
    comments: [
      { author: 'adaeze', text: 'The second one needs to be a print.' },
    ],
  },
  {
    name: 'lunchMeetup',
    author: 'amara',
    ageHours: 40,
    text: 'One pot of ofe onugbu, one of egusi. Newcomers first. Bring nothing but gist.',
    meetup: {
      title: 'Saturday lunch for newcomers',
      place: 'Community room, 14 Alder Court, Hulme',
      weekday: 6,
      hour: 13,
      limit: 8,
      guests: ['ngozi', 'funmi'],
      requesters: ['doose', 'ini'],
    },
    likeCount: 11,
  },
  {
    author: 'kemi',
    ageHours: 55,
    text: 'Yoruba for children aged five to ten: songs, stories and a lot of noise. Parents stay for tea.',
    meetup: {
      title: 'Yoruba story hour',
      place: 'Longsight Library, upstairs room',
      weekday: 3,
      hour: 17,
      guests: ['segun', 'funmi'],
      requesters: [],
    },
    likeCount: 12,
  },
  {
    author: 'femi',
    ageHours: 60,
    text: 'Greetings from Toronto, where it is minus twelve and I have found fresh ugu. Anything is possible.',
    pictures: ['dusk'],
    likeCount: 8,
    comments: [{ author: 'bisi', text: 'London could never.' }],
  },
  {
    author: 'segun',
    ageHours: 80,
    text: 'Five things I wish I had known about payslips here:\n\n1. Check your tax code in the first month. A wrong one costs you every week.\n2. Keep every payslip. Landlords and visa forms both ask for them.\n3. Your employer adds to your pension, so think before you opt out.\n4. If you change jobs, give the new one your P45.\n5. The tax office never phones to demand gift cards. That is a scam.\n\nAsk me anything below.',
    topic: 'papers',
    likeCount: 15,
    comments: [
      { author: 'musa', text: 'Number five nearly caught my cousin.' },
    ],
  },
  {
    author: 'funmi',
    ageHours: 120,
    text: 'A whole weekend of cooking for a naming ceremony, and one quiet walk afterwards.',
    topic: 'food',
    pictures: ['jollof', 'fritters', 'biryani', 'park', 'autumn', 'sunset'],
    likeCount: 19,
  },
  {
    author: 'musa',
    ageHours: 7200,
    text: 'We arrive in March with two children. How do we get school places in the middle of the year?',
    topic: 'family',
    isQuestion: true,
    likeCount: 10,
    comments: [
      {
        author: 'kemi',
        text: 'Ask the council for an "in-year" application as soon as you have an address. List three schools, and phone each one to ask which classes have room.',
        isHelpful: true,
      },
    ],
  },
];
