export interface CloudFile {
  /** Drive allows two files of one name. */
  id: string;
  name: string;
  /** Changes whenever the content does. */
  version: string;
  bytes: number;
}

/** What iCloud and Google Drive have in common: a private folder of text files. */
export interface CloudFolder {
  account(): Promise<string | null>;
  signIn(): Promise<void>;
  list(): Promise<CloudFile[]>;
  read(file: CloudFile): Promise<string>;
  write(name: string, text: string, replacing: CloudFile | undefined): Promise<CloudFile>;
}
