import { getPermissionScope } from '@hourwell/domain/permissions';
import { formatReportRange } from '@hourwell/domain/reports/ranges';
import { RECIPIENT_ROLES, REPORT_TYPES } from '@hourwell/domain/reports/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { Page } from '../../../components/Page';
import { QueryList } from '../../../components/QueryList';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormat } from '../../../hooks/useFormat';
import { useReceivedShares } from '../../../queries/reports';
import { useViewer } from '../../../queries/viewer';

const ICON_BY_TYPE = {
  hours: 'clock',
  overtime: 'trending-up',
  absence: 'user-x',
  'leave-usage': 'sun',
  efficiency: 'bar-chart-2',
};

export function ReportsScreen() {
  const { member } = useViewer();

  return RECIPIENT_ROLES.includes(member.role) ? (
    <ReceivedShareList header={<ReportTypesSection />} />
  ) : (
    <Page>
      <ReportTypesSection />
    </Page>
  );
}

function ReportTypesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = getPermissionScope(useViewer().member, 'reports.read');

  return (
    <ListSection title={t(`reports.scopes.${scope}`)}>
      {REPORT_TYPES.map(type => (
        <ListItem
          key={type}
          icon={ICON_BY_TYPE[type]}
          title={t(`reports.types.${type}.title`)}
          description={t(`reports.types.${type}.summary`)}
          onPress={() => navigation.navigate('Report', { type })}
        />
      ))}
    </ListSection>
  );
}

function ReceivedShareList({ header }) {
  const { t } = useTranslation();

  return (
    <QueryList
      query={useReceivedShares()}
      header={
        <>
          {header}
          <SectionHeader title={t('reports.received')} />
        </>
      }
      empty={{ title: t('reports.noneReceived'), text: t('reports.noneReceivedHint') }}
      renderItem={({ item }) => <ShareListItem share={item} />}
    />
  );
}

function ShareListItem({ share: { id, type, range, senderName, sentAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstantDate } = useFormat();

  return (
    <ListItem
      title={t(`reports.types.${type}.title`)}
      description={formatReportRange(range)}
      left={<InitialsAvatar name={senderName} />}
      onPress={() => navigation.navigate('ReportSnapshot', { shareId: id })}
    >
      <AppText variant="caption">{`${senderName} · ${formatInstantDate(sentAt)}`}</AppText>
    </ListItem>
  );
}
