export interface SharedFile {
  uri: string;
  fileName: string;
}

export interface ShareReceiver {
  /** Returns the files of the unread share. They stay readable until `clearSharedFiles`. */
  getSharedFiles(): Promise<SharedFile[]>;
  clearSharedFiles(): Promise<void>;
  /** Reports that a share may have arrived. Returns the unsubscribe function. */
  addShareListener(listener: () => void): () => void;
}
