import { formatPeriod } from '@hourwell/domain/payroll/periods';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ListSection } from '../../../components/ListSection';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { QueryView } from '../../../components/QueryView';
import { useExportPayslip, usePayslip } from '../../../queries/payroll';
import { useHasPermission } from '../../../queries/viewer';
import { hasDisplayableData } from '../../../utils/queryState';
import { showErrorToast } from '../../../utils/toast';
import { PayslipControls } from '../../admin/payroll/PayslipControls';
import { WarningListItem, getWarningKey } from '../../admin/payroll/WarningListItem';
import { EarningsSection } from './EarningsSection';
import { NetPayHeading } from './NetPayHeading';
import { NetPaySection } from './NetPaySection';

export function PayslipScreen({ route }) {
  const isAdmin = useHasPermission('org.manage');
  const payslipQuery = usePayslip(route.params.id);
  const payslip = payslipQuery.data;
  const isFinalized = payslip?.state === 'finalized';
  const hasActions = hasDisplayableData(payslipQuery) && (isAdmin || isFinalized);

  return (
    <Page
      footer={
        hasActions ? (
          <>
            {isAdmin ? <PayslipControls payslip={payslip} /> : null}
            {isFinalized ? <PdfButton payslip={payslip} /> : null}
          </>
        ) : null
      }
    >
      <QueryView query={payslipQuery}>{() => <PayslipDetails payslip={payslip} />}</QueryView>
    </Page>
  );
}

function PayslipDetails({ payslip }) {
  const { t } = useTranslation();
  const { fullName, state, net, warnings } = payslip;

  return (
    <>
      <Panel isPadded>
        <View>
          <AppText variant="strong">{fullName}</AppText>
          <AppText variant="detail">{formatPeriod(payslip)}</AppText>
        </View>
        <NetPayHeading label={t('payslip.net')} net={net} state={state} />
      </Panel>
      {warnings.length > 0 ? (
        <ListSection title={t('payroll.warnings')}>
          {warnings.map(warning => (
            <WarningListItem key={getWarningKey(warning)} warning={warning} />
          ))}
        </ListSection>
      ) : null}
      <EarningsSection payslip={payslip} />
      <NetPaySection payslip={payslip} />
    </>
  );
}

function PdfButton({ payslip }) {
  const { t } = useTranslation();
  const mutation = useExportPayslip(payslip);

  return (
    <ActionButton
      icon="download"
      label={t('payslip.download')}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate(undefined, { onError: showErrorToast })}
    />
  );
}
