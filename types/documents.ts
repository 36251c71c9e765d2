export interface SharedDocument {
  /** Without its extension. Others may see it, so it says nothing of what is inside. */
  name: string;
  type: 'csv' | 'pdf';
  /** For a PDF, the HTML to print. */
  content: string;
}

export interface Documents {
  /** Makes the file, offers it on the share sheet, and deletes it afterwards. */
  share(document: SharedDocument): Promise<void>;
  /** Deletes whatever an interrupted share left behind. */
  discardAll(): Promise<void>;
}
