import type { ConversationScript } from './conversationScript';

export const OTHER_CITY_SCRIPTS: ConversationScript[] = [
  {
    channel: 'syriansInBerlin',
    ageHours: 28,
    lines: [
      [
        'sami',
        'ماذا نطبخ لسهرة الجمعة؟',
        { poll: { كبة: ['omar', 'sami'], مقلوبة: ['rima'], يبرق: ['nour'] } },
      ],
      [
        'layla',
        'نلتقي الجمعة، السابعة مساءً، في نويكولن',
        { pinnedBy: 'layla', reactions: { omar: '👍', rima: '👍' } },
      ],
    ],
  },
  {
    channel: 'syriansInBerlin',
    ageHours: 0.8,
    lines: [
      ['nour', 'كيف أحجز موعدًا في Bürgeramt؟ أحاول منذ أسبوع.'],
      [
        'rima',
        'جرّبي الموقع في الصباح الباكر، تظهر مواعيد جديدة كل يوم.',
        { reactions: { nour: '🙏', sami: '🙏' } },
      ],
      ['layla', 'أذهب معك وأترجم لك إن أحببتِ.', { replyToIndex: 0 }],
      ['nour', 'وجدت موعدًا يوم الثلاثاء! شكرًا لكم.'],
      ['sami', 'مبروك! سأحضر معي صديقين يوم الجمعة.'],
      ['omar', 'أهلًا وسهلًا بالجميع'],
    ],
    unreadCounts: { layla: 3 },
  },
  {
    channel: 'layla+omar',
    ageHours: 0.2,
    lines: [
      [
        'omar',
        'أهلًا ليلى. ابدئي بترجمة الشهادة عند مترجم محلّف، ثم امتحان اللغة.',
      ],
      ['layla', 'الترجمة جاهزة. هل عندك كتاب للامتحان؟'],
      ['omar', 'نعم، سأحضره لك.', { replyToIndex: 1 }],
      ['omar', 'أراك غدًا في السوق'],
    ],
    unreadCounts: { layla: 2 },
  },
  {
    channel: 'sami+layla',
    ageHours: 25,
    lines: [
      ['layla', 'يسعدني ذلك، لكن صوتي لا يصلح إلا للاستماع.'],
      [
        'sami',
        'مع أغاني فيروز كل الأصوات جميلة.',
        { reactions: { layla: '❤️' } },
      ],
      ['layla', 'شكرًا جزيلًا'],
    ],
  },
  {
    channel: 'layla+rima',
    ageHours: 30,
    lines: [
      ['rima', 'بكل سرور! أمرّ عليك بعد السوق.'],
      ['rima', '', { picture: 'market', reactions: { layla: '😮' } }],
    ],
  },
  {
    channel: 'ukrainiansInWarsaw',
    ageHours: 3,
    lines: [
      [
        'olena',
        'У неділю о 12:00 ліпимо вареники в Ірини',
        { pinnedBy: 'olena' },
      ],
      [
        'iryna',
        'З чим робимо?',
        {
          poll: {
            'З картоплею': ['taras'],
            'З вишнями': ['iryna'],
            'З капустою': [],
          },
        },
      ],
      [
        'taras',
        'Сметана з мене!',
        { replyToIndex: 0, reactions: { iryna: '👍' } },
      ],
    ],
    unreadCounts: { olena: 2 },
  },
  {
    channel: 'olena+taras',
    ageHours: 20,
    lines: [
      ['taras', 'Звісно, є! Починаємо о сьомій.'],
      [
        'olena',
        'Чудово. Попереджаю: програвати я не вмію.',
        { reactions: { taras: '😂' } },
      ],
    ],
  },
  {
    channel: 'nusrat+rahim',
    ageHours: 4,
    lines: [
      ['rahim', 'ওয়ালাইকুম আসসালাম! লন্ডন কেমন লাগছে?'],
      ['nusrat', 'ভালোই, শুধু ঠান্ডাটা ছাড়া। ভালো ইলিশ কোথায় পাব?'],
      [
        'rahim',
        'হোয়াইটচ্যাপেল বাজারে। শনিবার সকালে চলুন, দেখিয়ে দেব।',
        { replyToIndex: 1 },
      ],
    ],
    unreadCounts: { nusrat: 1 },
  },
  {
    channel: 'mei+wei',
    ageHours: 2,
    lines: [
      ['wei', '你好！我们这周六包饺子，一起来吧。'],
      ['mei', '太好了！我会擀皮，要带点什么吗？', { reactions: { wei: '👍' } }],
      ['wei', '带瓶醋就行，下午三点见。', { replyToIndex: 1 }],
    ],
    unreadCounts: { mei: 1 },
  },
  {
    channel: 'valentina+jose',
    ageHours: 6,
    lines: [
      [
        'jose',
        '¡Epa, Valentina! En el Mercado de Maravillas. Pide la reina pepiada.',
      ],
      [
        'valentina',
        'Fui hoy y casi lloro. Igualita a la de mi abuela.',
        { reactions: { jose: '❤️' } },
      ],
      ['jose', 'Te lo dije. El domingo vamos por cachapas.'],
    ],
    unreadCounts: { valentina: 1 },
  },
];
