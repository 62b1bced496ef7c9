import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';

import { useTheme } from './theme';
import { getFontFamily, TEXT_VARIANTS, type FontWeight, type TextVariant } from './typography';

const ARABIC_LINE_HEIGHT_RATIO = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  /** Defaults to the secondary text color for the `secondary` and `label` variants. */
  color?: string;
  align?: 'start' | 'center' | 'end';
}

export function Text({ variant = 'body', weight, color, align = 'start', style, ...props }: TextProps) {
  const theme = useTheme();
  const { language } = useLocalization();
  const { fontSize, lineHeight, weight: defaultWeight, maximumScale } = TEXT_VARIANTS[variant];
  const isSecondary = variant === 'secondary' || variant === 'label';
  const isArabic = language === 'ar';
  const hasHyphen = typeof props.children === 'string' && props.children.includes('-');
  return (
    <NativeText
      maxFontSizeMultiplier={maximumScale}
      style={[
        {
          color: color ?? (isSecondary ? theme.secondaryText : theme.text),
          fontFamily: getFontFamily(language, weight ?? defaultWeight),
          fontSize,
          // Inter's tabular figures also widen the hyphen.
          fontVariant: hasHyphen ? undefined : ['tabular-nums'],
          // Letter spacing disconnects Arabic script.
          letterSpacing: fontSize > 20 && !isArabic ? fontSize * -0.02 : 0,
          lineHeight: isArabic ? Math.round(fontSize * ARABIC_LINE_HEIGHT_RATIO) : lineHeight,
          textAlign: align,
        },
        style,
      ]}
      {...props}
    />
  );
}
