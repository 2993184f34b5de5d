export interface SharedFile {
  name: string;
  text: string;
  mimeType: string;
  /** The iOS equivalent of `mimeType`. */
  uniformTypeId: string;
}

/** Opens the system's share sheet for a text file. */
export type ShareFile = (file: SharedFile) => Promise<void>;
