import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import Weight from 'lucide-react-native/icons/weight';

import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import type { ScaleLabelLayout } from '@/domain/scaleLabel';
import { useLocalization } from '@/i18n/useLocalization';
import { listScaleLabelLayouts } from '@/services/business/scaleLabelLayouts';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { NavigationRow } from '@/ui/NavigationRow';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollContent } from '@/ui/ScrollContent';
import { Text } from '@/ui/Text';

import { ScaleLabelTester } from './ScaleLabelTester';

export function ScaleLabelSettingsScreen({ navigation }: ScreenProps<'ScaleLabelSettings'>) {
  const { t } = useLocalization();
  const query = useServiceQuery(listScaleLabelLayouts);

  function renderLayouts(layouts: ScaleLabelLayout[]) {
    const editLayout = (layoutIndex: number) =>
      navigation.navigate('ScaleLabelForm', { layouts, layoutIndex });
    const addButton = (
      <Button icon={Plus} label={t('sell.scale.addLayout')} onPress={() => editLayout(layouts.length)} />
    );
    if (layouts.length === 0) {
      return (
        <EmptyState icon={Weight} title={t('sell.scale.emptyTitle')} message={t('sell.scale.emptyMessage')}>
          {addButton}
        </EmptyState>
      );
    }
    return (
      <>
        <ScrollContent>
          <RowGroup>
            {layouts.map(({ prefix, valueKind }, layoutIndex) => (
              <NavigationRow
                key={prefix}
                icon={valueKind === 'weight' ? Weight : Tag}
                tone="yellow"
                title={t('sell.scale.startsWith', { prefix })}
                subtitle={t(`sell.scale.valueKinds.${valueKind}`)}
                onPress={() => editLayout(layoutIndex)}
              />
            ))}
          </RowGroup>
          <Text variant="secondary">{t('sell.scale.itemCodeHint')}</Text>
          <ScaleLabelTester layouts={layouts} />
        </ScrollContent>
        <ScreenFooter>{addButton}</ScreenFooter>
      </>
    );
  }

  return (
    <Screen title={t('settings.scaleLabels')}>
      <QueryView query={query}>{renderLayouts}</QueryView>
    </Screen>
  );
}
