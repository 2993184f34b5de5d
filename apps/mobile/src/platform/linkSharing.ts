export interface SharedLink {
  /** The sentence that introduces the link. */
  message: string;
  url: string;
}

/** Opens the system's share sheet. Closing the sheet without sharing is not an error. */
export type ShareLink = (link: SharedLink) => Promise<void>;
