import type { SeedPost } from '../seedPost';

export const SYRIAN_POSTS: SeedPost[] = [
  {
    author: 'layla',
    ageHours: 3,
    text: 'أول مقلوبة في برلين تنجح من أول قلبة! الجيران الألمان طلبوا الوصفة.',
    topic: 'food',
    pictures: ['biryani', 'fritters'],
    likeCount: 14,
    comments: [
      {
        author: 'rima',
        text: 'تسلم إيديكِ! من وين جبتِ الباذنجان الصغير؟',
        replies: [{ author: 'layla', text: 'من السوق يوم الجمعة، روحي بكير.' }],
      },
      { author: 'omar', text: 'المرة الجاية العزيمة عندك.' },
    ],
  },
  {
    author: 'nour',
    ageHours: 7,
    text: 'إقامتي تنتهي بعد شهر ولم أجد موعدًا للتجديد. ماذا أفعل؟',
    topic: 'papers',
    isQuestion: true,
    likeCount: 5,
    comments: [
      { author: 'karim', text: 'نفس المشكلة عندي.' },
      {
        author: 'sami',
        text: 'قدّمي طلب التجديد عبر الإنترنت قبل انتهاء الإقامة، واطبعي إيصال الطلب واحمليه مع البطاقة.',
        isHelpful: true,
        replies: [{ author: 'nour', text: 'قدّمته اليوم، شكرًا جزيلًا!' }],
      },
    ],
  },
  {
    author: 'omar',
    ageHours: 20,
    text: 'شاي وطاولة زهر وحديث بالألمانية لمن يريد التدرّب. الأطفال مرحّب بهم.',
    meetup: {
      title: 'لقاء الشاي واللغة',
      place: 'مقهى المكتبة في نويكولن، الطابق الأول',
      weekday: 6,
      hour: 16,
      limit: 12,
      guests: ['layla', 'sami', 'hadi', 'dima'],
    },
    likeCount: 9,
  },
  {
    author: 'karim',
    ageHours: 30,
    text: 'أبحث عن غرفة أو شقة صغيرة في فيدينغ. ما الأوراق التي يطلبها المالك عادةً؟',
    topic: 'housing',
    isQuestion: true,
    likeCount: 3,
    comments: [
      {
        author: 'salma',
        text: 'آخر ثلاثة كشوف راتب وورقة Schufa. ولا تدفع شيئًا قبل أن ترى الشقة.',
      },
    ],
  },
  {
    author: 'rima',
    ageHours: 50,
    text: 'غروب اليوم على النهر ذكّرني بمساءات اللاذقية.',
    pictures: ['sunset'],
    likeCount: 11,
  },
];
