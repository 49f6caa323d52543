export * from './formatters';
export * from './i18n';
export * from './localeDetails';
export * from './LocaleProvider';
export * from './useErrorMessage';
