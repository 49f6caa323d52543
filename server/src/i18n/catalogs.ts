import { ar } from './locales/ar';
import { bn } from './locales/bn';
import { en } from './locales/en';
import { es } from './locales/es';
import { fil } from './locales/fil';
import { fr } from './locales/fr';
import { pt } from './locales/pt';
import { ru } from './locales/ru';
import { uk } from './locales/uk';
import { zh } from './locales/zh';

export const catalogs = { ar, bn, en, es, fil, fr, pt, ru, uk, zh };
