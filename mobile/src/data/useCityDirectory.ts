import { createLazyValue, useLazyValue } from './lazyValue';

const cityDirectory = createLazyValue(() => import('./cityDirectory'));

/** Evaluates the 3.6 MB city list on first use. Returns undefined until then. */
export function useCityDirectory() {
  return useLazyValue(cityDirectory);
}
