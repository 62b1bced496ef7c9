import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAXIMUM_NAME_LENGTH } from '@/domain/inputSchemas';
import { useLocalization } from '@/i18n/useLocalization';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { layoutStyles } from '../layoutStyles';
import { useTheme } from '../theme';
import { RADIUS } from '../tokens';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'onSubmitEditing' | 'onFocus' | 'onBlur' | 'autoFocus'
> {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  /** A button beside the field. */
  trailing?: ReactNode;
}

export function SearchField({ label, value, onChange, trailing, ...inputProps }: SearchFieldProps) {
  const theme = useTheme();
  const { t } = useLocalization();
  return (
    <View style={layoutStyles.row}>
      <View style={[styles.field, { backgroundColor: theme.fill }]}>
        <Icon icon={Search} size={20} color={theme.secondaryText} />
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChange}
          maxLength={MAXIMUM_NAME_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          {...inputProps}
        />
        {value !== '' && (
          <IconButton icon={X} variant="plain" label={t('common.clearSearch')} onPress={() => onChange('')} />
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingStart: 14,
    paddingEnd: 4,
    borderRadius: RADIUS.medium,
  },
});
