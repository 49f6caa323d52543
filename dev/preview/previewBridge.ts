import type { BrowserDevice } from '../standIns/browser/createBrowserDevice';

declare global {
  interface Window {
    /** The device of the app that runs in this window. */
    previewDevice?: BrowserDevice;
  }
}

/** A `sessionStorage` key. Its value replaces the address of the server that `npm run dev` starts. */
export const SERVER_URL_STORAGE_KEY = 'serverUrl';

/** A `sessionStorage` key. At its next start, the app takes the PreviewSession stored there. */
export const NEXT_SESSION_STORAGE_KEY = 'nextSession';

export interface PreviewSession {
  token: string;
  memberId: string;
}
