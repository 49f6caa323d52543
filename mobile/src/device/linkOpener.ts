export interface LinkOpener {
  /** Rejects if no app on the phone can open `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens Homefolk's page in the phone's settings. */
  openSettings(): Promise<void>;
}
