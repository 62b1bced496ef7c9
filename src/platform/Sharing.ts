/** Both calls also resolve when the user cancels, so they do not prove that anything was saved or sent. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  /** Android rejects a call while another share sheet is open. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
}
