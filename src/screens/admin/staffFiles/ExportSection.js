import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Callout } from '../../../components/Callout';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { getErrorText } from '../../../i18n/errorText';
import { useExportStaff } from '../../../queries/staffFiles';
import { useViewer } from '../../../queries/viewer';
import { colors } from '../../../theme/tokens';

export function ExportSection() {
  const { t } = useTranslation();
  const { today } = useViewer();
  const { mutate, isPending, error } = useExportStaff();

  return (
    <>
      <ListSection>
        <ListItem
          icon="download"
          title={t('staffFiles.exportTitle')}
          description={t('staffFiles.exportText')}
          right={isPending ? <ActivityIndicator color={colors.accent} /> : null}
          hasChevron={!isPending}
          disabled={isPending}
          onPress={() => mutate(today)}
        />
      </ListSection>
      {error ? <Callout tone="danger" icon="alert-circle" text={getErrorText(error)} /> : null}
    </>
  );
}
