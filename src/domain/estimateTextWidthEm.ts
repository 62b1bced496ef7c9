const CHARACTER_WIDTH_EM = 0.65;
const SEPARATOR_WIDTH_EM = 0.32;
const UPPERCASE_EXTRA_WIDTH_EM = 0.1;

/** Returns an upper estimate of the width of text in multiples of the font size. */
export function estimateTextWidthEm(text: string): number {
  const characterCount = text.replace(/[\u2066-\u2069]/g, '').length;
  const separatorCount = text.match(/[.,\s]/g)?.length ?? 0;
  const uppercaseCount = text.match(/\p{Lu}/gu)?.length ?? 0;
  return (
    (characterCount - separatorCount) * CHARACTER_WIDTH_EM +
    separatorCount * SEPARATOR_WIDTH_EM +
    uppercaseCount * UPPERCASE_EXTRA_WIDTH_EM
  );
}
