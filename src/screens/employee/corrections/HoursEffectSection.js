import { formatDate } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';

export function HoursEffectSection({ title, hoursEffect, isPunchOpen }) {
  const { t } = useTranslation();
  const emptyProps = isPunchOpen
    ? { title: t('corrections.noEffectYet'), description: t('corrections.noEffectYetHint') }
    : { title: t('corrections.noEffect') };

  return (
    <ListSection title={title ?? t('corrections.effect')}>
      {hoursEffect.map(day => (
        <ListItem
          key={day.date}
          title={formatDate(day.date)}
          value={t('corrections.effectValue', day)}
        />
      ))}
      {hoursEffect.length === 0 ? <ListItem {...emptyProps} /> : null}
    </ListSection>
  );
}
