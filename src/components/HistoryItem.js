import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { ListItem } from './ListItem';
import { StatusLabel } from './StatusLabel';

/** One step in the history of a punch or a request. `quote` is the actor's reason or comment. */
export function HistoryItem({ quote, caption, isSelfReviewed, ...listItemProps }) {
  const { t } = useTranslation();

  return (
    <ListItem {...listItemProps}>
      {quote ? <AppText>{t('common.quote', { text: quote })}</AppText> : null}
      {caption ? <AppText variant="caption">{caption}</AppText> : null}
      {isSelfReviewed ? <StatusLabel tone="warning" label={t('decision.bySoleAdmin')} /> : null}
    </ListItem>
  );
}
