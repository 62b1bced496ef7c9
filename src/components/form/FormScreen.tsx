import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '@/i18n/useLocalization';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { scrollContentStyles } from '@/ui/ScrollContent';
import { ConfirmSheet } from '@/ui/sheets/ConfirmSheet';

import { Screen } from '../screen/Screen';
import { ScreenFooter } from '../screen/ScreenFooter';

const FOCUSED_FIELD_MARGIN = 32;

interface FormScreenProps {
  title: string;
  actions?: ReactNode;
  form: { isDirty: boolean; errors: readonly unknown[]; isSubmitting: () => boolean };
  submitLabel: string;
  onSubmit: () => unknown;
  children: ReactNode;
}

/** A screen above the tabs that keeps its fields and action clear of the keyboard and guards unsaved edits. */
export function FormScreen({ title, actions, form, submitLabel, onSubmit, children }: FormScreenProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(form.isDirty, ({ data }) => {
    if (form.isSubmitting()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return (
    <Screen title={title} headerKind="close" actions={actions}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={scrollContentStyles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {form.errors.length > 0 && <Notice tone="red" message={t('common.checkFields')} />}
          <Button label={submitLabel} onPress={onSubmit} />
        </ScreenFooter>
      </KeyboardStickyView>
      {blockedAction && (
        <ConfirmSheet
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
