export interface Haptics {
  /** Never throws: missing feedback must not interrupt a sale. */
  playFeedback: (kind: 'scan' | 'success' | 'error') => void;
}
