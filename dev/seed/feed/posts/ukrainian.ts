import type { SeedPost } from '../seedPost';

export const UKRAINIAN_POSTS: SeedPost[] = [
  {
    author: 'olena',
    ageHours: 4,
    text: 'Зварила борщ для польських сусідів. Тепер вони вітаються зі мною українською.',
    topic: 'food',
    pictures: ['borscht', 'dumplings'],
    likeCount: 12,
    comments: [
      {
        author: 'taras',
        text: 'А пампушки були?',
        replies: [{ author: 'olena', text: 'Аякже, з часником!' }],
      },
    ],
  },
  {
    author: 'iryna',
    ageHours: 12,
    text: 'Шукаю квартиру на Мокотові. На що звернути увагу в договорі?',
    topic: 'housing',
    isQuestion: true,
    likeCount: 4,
    comments: [
      {
        author: 'andriy',
        text: 'Перевірте, чи входять комунальні платежі в ціну, і складіть протокол із фото кожної кімнати в день заселення.',
        isHelpful: true,
      },
      { author: 'oksana', text: 'І не платіть заставу готівкою без розписки.' },
    ],
  },
  {
    author: 'taras',
    ageHours: 26,
    text: 'Гуляємо годину, потім п’ємо каву. Можна з дітьми й собаками.',
    meetup: {
      title: 'Недільна прогулянка',
      place: 'Лазенки, біля пам’ятника Шопену',
      weekday: 0,
      hour: 11,
      guests: ['olena', 'sofiia', 'dmytro'],
      requesters: ['yulia'],
    },
    likeCount: 8,
  },
  {
    author: 'andriy',
    ageHours: 48,
    text: 'У нашій команді є дві вакансії для початківців. Допоможу перекласти резюме польською.',
    topic: 'work',
    likeCount: 7,
  },
];
