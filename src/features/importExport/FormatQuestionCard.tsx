import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';

import { isolateLeftToRight } from '@/i18n/createNumberFormatters';
import { useLocalization } from '@/i18n/useLocalization';
import type { FormatAnswer, FormatQuestion } from '@/services/import/values/ValueFormat';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

interface FormatQuestionCardProps {
  question: FormatQuestion;
  selectedAnswer: FormatAnswer | undefined;
  onAnswer: (answer: FormatAnswer) => void;
}

export function FormatQuestionCard({ question, selectedAnswer, onAnswer }: FormatQuestionCardProps) {
  const { t, decimalSeparator, formatDatePattern, formatPercent } = useLocalization();
  const theme = useTheme();
  const { setting, rowNumber, text, choices } = question;
  const title = t(`importExport.questions.${setting}`, { rowNumber, text: isolateLeftToRight(text) });
  const colors =
    selectedAnswer === undefined ? theme.tones.yellow : { fill: theme.surface, text: theme.text };

  function formatValue(value: string | number): string {
    if (typeof value === 'string') return formatDatePattern(value, 'd MMMM yyyy');
    // Grouping would make 1250 look like the text in question.
    return setting === 'decimalSeparator'
      ? String(value).replace('.', decimalSeparator)
      : formatPercent(Math.round(value));
  }

  return (
    <Card role="radiogroup" aria-label={title} style={[styles.card, { backgroundColor: colors.fill }]}>
      <Text weight={600} color={colors.text}>
        {title}
      </Text>
      {choices.map(({ answer, value }) => (
        <ListRow
          key={answer}
          role="radio"
          aria-checked={answer === selectedAnswer}
          leading={
            answer === selectedAnswer ? (
              <Icon icon={CircleCheck} color={theme.primary} />
            ) : (
              <Icon icon={Circle} color={theme.secondaryText} />
            )
          }
          title={t(`importExport.answers.${answer}`)}
          subtitle={value === null ? undefined : formatValue(value)}
          onPress={() => onAnswer(answer)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 4 } });
