import { kebabCase } from 'es-toolkit/string';
import Share from 'lucide-react-native/icons/share';

import { useServiceContext } from '@/components/contexts';
import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { TaskProgress } from '@/components/TaskProgress';
import { useLongTask } from '@/components/useLongTask';
import { useLocalization } from '@/i18n/useLocalization';
import { EXPORT_ENTITIES, streamExportRows, type ExportEntity } from '@/services/export/streamExportRows';
import { IMPORT_ENTITIES } from '@/services/import/columns/columnAliases';
import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { NavigationRow } from '@/ui/NavigationRow';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollContent } from '@/ui/ScrollContent';
import { SectionTitle } from '@/ui/SectionTitle';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useAsyncAction } from '@/ui/useAsyncAction';

import { ENTITY_ICONS } from './entityIcons';
import { useShareCsv } from './useShareCsv';

export function ImportExportScreen({ navigation }: ScreenProps<'ImportExport'>) {
  const localization = useLocalization();
  const { t } = localization;
  const theme = useTheme();
  const context = useServiceContext();
  const shareCsv = useShareCsv();
  const task = useLongTask();
  // One action serves every row, so that a second export cannot start while the first runs.
  const { runAction: exportEntity } = useAsyncAction((entity: ExportEntity) =>
    task.runTask((options) =>
      shareCsv(kebabCase(entity), streamExportRows(context, { entity, localization }, options)),
    ),
  );

  return (
    <Screen title={t('settings.importExport')}>
      <ScrollContent>
        <SectionTitle title={t('importExport.import')}>
          <Text variant="secondary">{t('importExport.importHint')}</Text>
        </SectionTitle>
        <RowGroup>
          {IMPORT_ENTITIES.map((entity) => (
            <NavigationRow
              key={entity}
              {...ENTITY_ICONS[entity]}
              title={t(`importExport.importTitles.${entity}`)}
              onPress={() => navigation.navigate('Import', { entity })}
            />
          ))}
        </RowGroup>
        <SectionTitle title={t('importExport.export')} />
        <RowGroup>
          {EXPORT_ENTITIES.map((entity) => (
            <ListRow
              key={entity}
              leading={<IconTile {...ENTITY_ICONS[entity]} size={40} />}
              title={t(`importExport.entities.${entity}`)}
              label={t('importExport.exportLabel', { entity: t(`importExport.entities.${entity}`) })}
              trailing={<Icon icon={Share} size={20} color={theme.secondaryText} />}
              onPress={() => exportEntity(entity)}
            />
          ))}
        </RowGroup>
        <Text variant="secondary">{t('importExport.exportHint')}</Text>
      </ScrollContent>
      {task.isRunning && (
        <ScreenFooter>
          <TaskProgress label={t('importExport.exporting')} task={task} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
