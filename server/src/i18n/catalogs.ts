import { ar } from './locales/ar';
import { bn } from './locales/bn';
import { en } from './locales/en';
import { ru } from './locales/ru';
import { uk } from './locales/uk';
import { zh } from './locales/zh';

export const catalogs = { ar, bn, en, ru, uk, zh };
