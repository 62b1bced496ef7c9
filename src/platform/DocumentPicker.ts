export interface PickedFile {
  uri: string;
  name: string;
  byteCount: number;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
