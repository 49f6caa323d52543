import { ar } from './locales/ar';
import { bn } from './locales/bn';
import { en } from './locales/en';
import { es } from './locales/es';
import { fa } from './locales/fa';
import { fil } from './locales/fil';
import { fr } from './locales/fr';
import { hi } from './locales/hi';
import { pt } from './locales/pt';
import { ru } from './locales/ru';
import { uk } from './locales/uk';
import { ur } from './locales/ur';
import { zh } from './locales/zh';

export const catalogs = { ar, bn, en, es, fa, fil, fr, hi, pt, ru, uk, ur, zh };
