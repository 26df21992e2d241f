import { formatDate } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { PageHeading } from '../../../components/PageHeading';
import { useViewer } from '../../../queries/viewer';

/** Accepts both "José Sample" and "Sample, José". */
function getGivenName(fullName) {
  return fullName.split(', ').at(-1).split(' ')[0];
}

export function Greeting() {
  const { t } = useTranslation();
  const { member, org, today } = useViewer();

  return (
    <PageHeading
      title={t('home.greeting', { name: getGivenName(member.fullName) })}
      subtitle={`${formatDate(today, 'EEEE d MMMM')} · ${org.name}`}
    />
  );
}
