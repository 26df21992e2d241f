import { reportParamsSchema } from '@hourwell/domain/reports/schemas';
import { dateRangeQuerySchema } from '@hourwell/domain/schemas';
import { getMonthRange } from '@hourwell/domain/time';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Callout } from '../../../components/Callout';
import { useReport } from '../../../queries/reports';
import { useViewer } from '../../../queries/viewer';
import { ForwardSheet } from './ForwardSheet';
import { RangeFilter } from './RangeFilter';
import { ReportView } from './ReportView';

export function ReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { today } = useViewer();
  const [isForwarding, setIsForwarding] = useState(false);
  const type = reportParamsSchema.safeParse(route.params).data?.type ?? 'hours';
  const range = dateRangeQuerySchema.safeParse(route.params).data ?? getMonthRange(today);
  const reportQuery = useReport(type, range);

  const title = t(`reports.types.${type}.title`);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <>
      <ReportView
        query={reportQuery}
        emptyHint={t('reports.emptyHint')}
        header={
          <>
            <RangeFilter range={range} onChange={navigation.setParams} />
            {reportQuery.data?.isLive === false ? (
              <Callout icon="refresh-cw" text={t('reports.largeReport')} />
            ) : null}
          </>
        }
        action={
          <ActionButton
            icon="send"
            label={t('reports.forward')}
            onPress={() => setIsForwarding(true)}
          />
        }
      />
      {isForwarding ? (
        <ForwardSheet type={type} range={range} onClose={() => setIsForwarding(false)} />
      ) : null}
    </>
  );
}
