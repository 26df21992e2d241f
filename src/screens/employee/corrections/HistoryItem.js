import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ListItem } from '../../../components/ListItem';
import { StatusLabel } from '../../../components/StatusLabel';

/** One step in the history of a punch or a request. `quote` is the actor's reason or comment. */
export function HistoryItem({ quote, caption, isSelfReviewed, ...listItemProps }) {
  const { t } = useTranslation();

  return (
    <ListItem {...listItemProps}>
      {quote ? <AppText>{t('corrections.quote', { text: quote })}</AppText> : null}
      {caption ? <AppText variant="caption">{caption}</AppText> : null}
      {isSelfReviewed ? <StatusLabel tone="warning" label={t('corrections.selfReviewed')} /> : null}
    </ListItem>
  );
}
