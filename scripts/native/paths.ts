import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const PACKAGES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
