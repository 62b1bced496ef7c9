import { useWindowDimensions } from 'react-native';

const PERCENTAGE = 50;
const MAXIMUM_PERCENTAGE = 80;

/** The share of a wrapping row that its text keeps. It grows with the text size, so that words do not break. */
export function useTextFlexBasis(): `${number}%` {
  return `${Math.min(PERCENTAGE * useWindowDimensions().fontScale, MAXIMUM_PERCENTAGE)}%`;
}
