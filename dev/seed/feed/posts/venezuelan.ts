import type { SeedPost } from '../seedPost';

export const VENEZUELAN_POSTS: SeedPost[] = [
  {
    author: 'valentina',
    ageHours: 2,
    text: 'Domingo de arepas en Madrid. Mi compañera de piso ya dice «chévere».',
    topic: 'food',
    pictures: ['arepas'],
    likeCount: 7,
    comments: [
      {
        author: 'jose',
        text: '¿Reina pepiada o nada?',
        replies: [{ author: 'valentina', text: 'Reina pepiada, obvio.' }],
      },
    ],
  },
  {
    author: 'andres',
    ageHours: 11,
    text: 'Vivo en una habitación alquilada. ¿Cómo hago para empadronarme?',
    topic: 'papers',
    isQuestion: true,
    likeCount: 3,
    comments: [
      {
        author: 'camila',
        text: 'Pide cita en el ayuntamiento y lleva tu pasaporte y una autorización firmada por el titular del piso, con copia de su documento.',
        isHelpful: true,
      },
    ],
  },
  {
    author: 'jose',
    ageHours: 25,
    text: 'Yo llevo el dominó y los tequeños. Ustedes, las ganas de perder.',
    meetup: {
      title: 'Dominó en el Retiro',
      place: 'El Retiro, junto al Palacio de Cristal',
      weekday: 0,
      hour: 12,
      guests: ['valentina', 'luis'],
      requesters: ['mariana'],
    },
    likeCount: 5,
  },
];
