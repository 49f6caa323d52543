type Introduction = [sender: string, recipient: string, note: string];

export const ACCEPTED_INTRODUCTIONS: Introduction[] = [
  [
    'tunde',
    'emeka',
    'Oga Emeka, we met at the Independence Day party. Good to find you here.',
  ],
  [
    'segun',
    'emeka',
    'Sixteen years in Manchester and we have never met. Let us fix that.',
  ],
  [
    'funmi',
    'emeka',
    "I cooked for your cousin's wedding in Bolton! How is the family?",
  ],
  [
    'aisha',
    'emeka',
    'Good evening. My brother is looking for engineering work here. May I ask your advice?',
  ],
  [
    'ngozi',
    'emeka',
    'Ndewo! I have just arrived and would be grateful if you could read my CV.',
  ],
  [
    'chidi',
    'tunde',
    'I hear you need a keeper. I am not good, but I am never late.',
  ],
  [
    'bayo',
    'tunde',
    'Left foot, no stamina, free on Sundays. Is there room for me?',
  ],
  [
    'tunde',
    'funmi',
    'Do you take small orders? Twelve hungry footballers, once a month.',
  ],
  ['ngozi', 'tunde', 'Hello neighbour! Which bus do you take into town?'],
  [
    'chidi',
    'ngozi',
    'Welcome to Manchester! For plantain, go to Longsight market early.',
  ],
  [
    'funmi',
    'kemi',
    'Ẹ káàsán! My niece is six. Is there space in your Yoruba class?',
  ],
  [
    'segun',
    'kemi',
    'My twins answer me in English. I think we need your Saturday class.',
  ],
  [
    'emeka',
    'amara',
    'Nnọọ, Amara. If you ever want someone to read your CV, just ask.',
  ],
  [
    'funmi',
    'amara',
    'Hi Amara! A few of us have a book club, mostly for the food. Join us?',
  ],
  [
    'aisha',
    'amara',
    'Another Nigerian in the NHS! Fancy a very slow run on our day off?',
  ],
  [
    'amara',
    'ngozi',
    'Welcome, Ngozi! I know where to buy ugu and good plantain. Shall I show you?',
  ],
  [
    'amara',
    'tunde',
    'Hi Tunde! I moved from Enugu and work in nursing. Coffee some time?',
  ],

  [
    'omar',
    'karim',
    'أكلت في مطعمك الأسبوع الماضي، والكبة أعادتني إلى حلب. تسلم يداك!',
  ],
  [
    'hadi',
    'sami',
    'مرحبًا سامي، أحب أن أحضر سهرة الجمعة. هل عندكم مكان لمستمع؟',
  ],
  [
    'nour',
    'rima',
    'مرحبًا أستاذة ريما، وصلت حديثًا وأحتاج من يتدرّب معي على الألمانية.',
  ],
  [
    'layla',
    'omar',
    'مرحبًا عمر، أنا صيدلانية من دمشق وعندي سؤال عن تعديل الشهادة.',
  ],
  [
    'sami',
    'layla',
    'أهلًا ليلى! نجتمع للغناء مساء كل جمعة، ويسعدنا أن تنضمي إلينا.',
  ],
  [
    'layla',
    'rima',
    'مرحبًا ريما، يبدو أننا جارتان. ما رأيك بفنجان قهوة هذا الأسبوع؟',
  ],
  [
    'nour',
    'layla',
    'مرحبًا ليلى، أنا جديدة في برلين ولا أعرف أحدًا بعد. أحب المشي مثلك.',
  ],

  ['andriy', 'taras', 'Привіт! Прийду в четвер на ігри й принесу добру каву.'],
  [
    'olena',
    'taras',
    'Привіт, Тарасе! Чи є в четвер місце ще для одного гравця?',
  ],
  [
    'iryna',
    'olena',
    'Олено, найкращі сирники у Варшаві в мене на кухні. Заходьте в гості!',
  ],

  [
    'nusrat',
    'rahim',
    'আসসালামু আলাইকুম রহিম ভাই। লন্ডনে দেশের মানুষ খুঁজছিলাম, আপনাকে পেয়ে ভালো লাগল।',
  ],
  ['mei', 'wei', '你好！我也住在多伦多，想认识几个周末能一起吃饭聊天的朋友。'],
  [
    'valentina',
    'jose',
    '¡Hola, José! ¿Me dices dónde se consiguen buenas arepas en Madrid?',
  ],
];

export const PENDING_INTRODUCTIONS: Introduction[] = [
  [
    'amara',
    'kemi',
    'Hello Kemi! My sister moves here with her son in the spring. May I ask you about schools?',
  ],
  [
    'camila',
    'valentina',
    '¡Epa, Valentina! Busco gente para hacer hallacas. ¿Te animas?',
  ],
  ['jing', 'mei', '你好！看到你也在多伦多，这个周末要不要一起去喝早茶？'],
  [
    'farhana',
    'nusrat',
    'হ্যালো নুসরাত! এই শনিবার আমরা কয়েকজন মিলে পিঠা বানাচ্ছি। তুমি আসবে?',
  ],
  [
    'andriy',
    'olena',
    'Привіт! Я теж бігаю вздовж Вісли. Може, в суботу побіжимо разом?',
  ],
  [
    'karim',
    'layla',
    'أهلًا ليلى، عمر حدّثني عنك. تفضّلي إلى المطعم متى شئت، والشاي على حسابي.',
  ],
  [
    'ifeoma',
    'amara',
    'Kedu, Amara! My family is from Enugu too. Would you let me practise my Igbo on you? I pay in cake.',
  ],
  [
    'chidi',
    'amara',
    'Hi Amara, Tunde says we work in the same hospital. I am in the pharmacy. Lunch one day?',
  ],
];
