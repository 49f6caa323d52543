import type { Scene, Tour } from './scene';
import { runTour, type PhoneOptions, type TourEnvironment } from './tourRunner';
import { TOURS } from './tours';

const CONCURRENT_TOUR_COUNT = 3;

function getFullName(tour: Tour, scene: Scene): string {
  return `${tour.name}-${scene.name}`;
}

/** Cuts each tour after its last scene that matches `filter`. */
function selectTours(filter: RegExp): Tour[] {
  return TOURS.map(tour => {
    const lastMatchIndex = tour.scenes.findLastIndex(scene =>
      filter.test(getFullName(tour, scene)),
    );
    return { ...tour, scenes: tour.scenes.slice(0, lastMatchIndex + 1) };
  }).filter(tour => tour.scenes.length > 0);
}

/** Calls `onScreenshot` for each scene whose `TOUR-SCENE` name matches `filter`. A failed tour does not stop the others. */
export async function captureScenes(
  environment: TourEnvironment,
  phone: PhoneOptions,
  filter: RegExp,
  onScreenshot: (png: Buffer, name: string) => unknown,
): Promise<void> {
  const tourQueue = selectTours(filter).values();

  async function drainTourQueue() {
    for (const tour of tourQueue) {
      await runTour(environment, tour, phone, async (page, scene) => {
        const name = getFullName(tour, scene);
        if (filter.test(name)) {
          await onScreenshot(await page.screenshot(), name);
        }
      }).catch(error => {
        console.error(`Tour "${tour.name}" failed. ${error}`);
        process.exitCode = 1;
      });
    }
  }

  await Promise.all(
    Array.from({ length: CONCURRENT_TOUR_COUNT }, drainTourQueue),
  );
}
