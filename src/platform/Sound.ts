export interface Sound {
  /** Never throws: missing feedback must not interrupt a sale. */
  playScanBeep: () => void;
}
