export interface PickedFile {
  name: string;
  bytes: number;
  /** What a form takes as the file. */
  part: Blob | { uri: string; name: string; type: string };
}

export interface Documents {
  /** Null if the user thought better of it. */
  pick(): Promise<PickedFile | null>;
  /** A download in a browser, and the share sheet on a phone. */
  save(name: string, mediaType: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
}
