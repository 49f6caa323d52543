import type { SeedPost } from '../seedPost';

export const BANGLADESHI_POSTS: SeedPost[] = [
  {
    author: 'nusrat',
    ageHours: 3,
    text: 'আজ মায়ের রেসিপিতে বিরিয়ানি রান্না করলাম। পুরো বাসায় ঢাকার গন্ধ!',
    topic: 'food',
    pictures: ['biryani'],
    likeCount: 9,
    comments: [
      {
        author: 'rahim',
        text: 'আলু আছে তো?',
        replies: [{ author: 'nusrat', text: 'আলু ছাড়া আবার বিরিয়ানি হয় নাকি!' }],
      },
    ],
  },
  {
    author: 'tanvir',
    ageHours: 14,
    text: 'নতুন এসেছি। লন্ডনে বাসা ভাড়া নিতে কী কী কাগজ লাগে?',
    topic: 'housing',
    isQuestion: true,
    likeCount: 3,
    comments: [
      {
        author: 'farhana',
        text: 'পাসপোর্ট, শেয়ার কোড আর আয়ের প্রমাণ লাগবে। বাসা না দেখে কাউকে টাকা দেবেন না।',
        isHelpful: true,
      },
    ],
  },
  {
    author: 'rahim',
    ageHours: 28,
    text: 'চা আর শিঙাড়া আমার তরফ থেকে। গল্প আপনারা আনবেন।',
    meetup: {
      title: 'শনিবারের আড্ডা',
      place: 'ভিক্টোরিয়া পার্ক, লেকের পাশের ক্যাফে',
      weekday: 6,
      hour: 15,
      limit: 10,
      guests: ['nusrat', 'imran', 'mitu'],
    },
    likeCount: 6,
  },
];
