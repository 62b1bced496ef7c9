export interface PickedFile {
  uri: string;
  name: string;
  byteCount: number;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. A file above maximumByteCount may be unreadable; the caller refuses it. */
  pickFile: (maximumByteCount: number) => Promise<PickedFile | null>;
}
