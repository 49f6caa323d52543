export interface ShareSheet {
  /** Resolves whether the member shares `text` or dismisses the sheet. */
  shareText(text: string): Promise<void>;
}
