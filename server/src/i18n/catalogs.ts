import { ar } from './locales/ar';
import { en } from './locales/en';
import { uk } from './locales/uk';

export const catalogs = { ar, en, uk };
