export * from './flags';
export * from './options';
export * from './useCityDirectory';
export * from './useReferenceNames';
