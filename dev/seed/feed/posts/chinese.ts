import type { SeedPost } from '../seedPost';

export const CHINESE_POSTS: SeedPost[] = [
  {
    author: 'mei',
    ageHours: 5,
    text: '周末和新朋友一起包了两百个饺子，冰箱终于有家的味道了。',
    topic: 'food',
    pictures: ['dumplings', 'dusk'],
    likeCount: 8,
    comments: [
      {
        author: 'wei',
        text: '什么馅的？',
        replies: [{ author: 'mei', text: '白菜猪肉，还有韭菜鸡蛋。' }],
      },
    ],
  },
  {
    author: 'hao',
    ageHours: 16,
    text: '刚到多伦多，没有信用记录，怎么租房比较容易？',
    topic: 'housing',
    isQuestion: true,
    likeCount: 3,
    comments: [
      {
        author: 'jing',
        text: '准备好工作证明和银行存款证明，先找个人房东。一定要看过房、签了标准租约再付钱。',
        isHelpful: true,
      },
    ],
  },
  {
    author: 'wei',
    ageHours: 33,
    text: '不限水平，我多带两副球拍。',
    meetup: {
      title: '周五羽毛球',
      place: '北约克社区中心，二号场',
      weekday: 5,
      hour: 19,
      limit: 3,
      guests: ['mei', 'jun', 'ting'],
    },
    likeCount: 6,
  },
];
