import { estimateTextWidthEm } from '@/domain/estimateTextWidthEm';

/** Returns an upper estimate of the number of lines of text when it wraps at lineWidthEm. */
export function countTextLines(text: string, lineWidthEm: number): number {
  let completedLineCount = 0;
  let line = '';
  const countOccupiedLines = () => Math.ceil(estimateTextWidthEm(line) / lineWidthEm);
  for (const word of text.split(/[ \n]+/)) {
    if (estimateTextWidthEm(`${line} ${word}`) > lineWidthEm) {
      completedLineCount += countOccupiedLines();
      line = '';
    }
    line = `${line} ${word}`.trimStart();
  }
  return Math.max(completedLineCount + countOccupiedLines(), 1);
}
