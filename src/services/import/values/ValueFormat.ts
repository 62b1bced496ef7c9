export const FORMAT_CHOICES = {
  decimalSeparator: ['point', 'comma'],
  dateOrder: ['dayFirst', 'monthFirst'],
  /** Whether a VAT cell of 0.21 means 0.21% or 21%. */
  vatScale: ['percent', 'fraction'],
  /** What happens to a row whose VAT rate is not a whole number of basis points. */
  vatRounding: ['round', 'skip'],
} as const;

export type FormatSetting = keyof typeof FORMAT_CHOICES;

/** How a file spells its values. */
export type ValueFormat = { [Setting in FormatSetting]: (typeof FORMAT_CHOICES)[Setting][number] };

export type FormatAnswer = ValueFormat[FormatSetting];

/** A setting that the file's contents leave open, with one cell that shows the difference. */
export interface FormatQuestion {
  setting: FormatSetting;
  rowNumber: number;
  text: string;
  /** value is what the cell means under answer: a number, a calendar date or basis points. */
  choices: { answer: FormatAnswer; value: string | number | null }[];
}

export function findOpenQuestion(
  questions: readonly FormatQuestion[],
  answers: Partial<ValueFormat> = {},
): FormatQuestion | undefined {
  return questions.find(({ setting }) => answers[setting] === undefined);
}
