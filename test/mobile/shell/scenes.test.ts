import { TOURS } from '../../../dev/screenshots/tours';
import { listScreens } from '../../../mobile/src/navigation/screens';
import { TABS } from '../../../mobile/src/navigation/tabs';

const GATES = ['signedOut', 'onboarding', 'restricted', 'member'] as const;

test('every registered screen has a screenshot scene', () => {
  const screenNames = [...TABS, ...GATES.flatMap(listScreens)].map(
    ({ name }) => name,
  );
  const coveredNames = TOURS.flatMap(tour => tour.scenes).map(
    scene => scene.screen,
  );

  expect(screenNames.filter(name => !coveredNames.includes(name))).toEqual([]);
});

test('no two scenes share a file name', () => {
  const names = TOURS.flatMap(tour =>
    tour.scenes.map(scene => `${tour.name}-${scene.name}`),
  );

  expect(names).toEqual([...new Set(names)]);
});
