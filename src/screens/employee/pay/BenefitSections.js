import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';

export function BenefitSections({ member }) {
  const { t } = useTranslation();
  const { insurancePlan, insurancePolicyNo, benefits, privileges } = member;

  return (
    <>
      <ListSection title={t('myPay.insurance')}>
        <ListItem
          icon="shield"
          title={insurancePlan || t('myPay.noPlan')}
          tone={insurancePlan ? undefined : 'neutral'}
          description={insurancePolicyNo && t('myPay.policyNumber', { insurancePolicyNo })}
        />
      </ListSection>
      <ListSection title={t('myPay.benefits')}>
        <NameItems icon="heart" names={benefits} />
      </ListSection>
      <ListSection title={t('myPay.privileges')} note={t('myPay.benefitsNote')}>
        <NameItems icon="award" names={privileges} />
      </ListSection>
    </>
  );
}

function NameItems({ icon, names }) {
  const { t } = useTranslation();

  if (names.length === 0) {
    return <ListItem icon={icon} title={t('myPay.noneRecorded')} tone="neutral" />;
  }
  return [...new Set(names)].map(name => <ListItem key={name} icon={icon} title={name} />);
}
