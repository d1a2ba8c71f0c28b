export interface PickedFile {
  bytes: number;
  readText(): Promise<string>;
}

export interface Files {
  /** Offers a new file through the system's share sheet. It resolves on cancel too. */
  shareJson(name: string, text: string): Promise<void>;
  /** Null on cancel. */
  pick(): Promise<PickedFile | null>;
}
