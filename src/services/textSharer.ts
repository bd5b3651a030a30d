export interface TextSharer {
  /** Offers `text` in the system share sheet. Resolves whether or not the user shares it. */
  shareText(text: string): Promise<void>;
}
