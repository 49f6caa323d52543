import type { ScreenName, TabName } from '../../mobile/src/navigation';
import type { AppDriver } from './AppDriver';

/** One state of the app: a screen, or a sheet over it. */
export interface Scene {
  name: string;
  /** Set on a scene that opens a screen. */
  screen?: ScreenName | TabName;
  /** Leads here from the tour's previous scene. */
  open?: (app: AppDriver) => Promise<void>;
}

/** Scenes that one phone visits in order. No tour depends on another. */
export interface Tour {
  name: string;
  /** A seeded member's name in lower case. Without one, the tour starts signed out. */
  login?: string;
  scenes: Scene[];
}
