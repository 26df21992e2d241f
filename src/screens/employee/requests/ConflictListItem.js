import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { DetailLines } from '../../../components/DetailLines';
import { ListItem } from '../../../components/ListItem';
import { StatusLabel } from '../../../components/StatusLabel';
import { useTimeLines } from '../corrections/useTimeLines';

const TONE_BY_STATE = { pending: 'warning', resolved: 'success', dismissed: 'neutral' };

/** A member's own conflict. Once it is resolved, the row opens the punch. */
export function ConflictListItem({ conflict }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { listConflictLines } = useTimeLines();
  const { kind, state, punchId, comment } = conflict;

  return (
    <ListItem
      title={t(`conflicts.titles.${kind}`)}
      onPress={punchId ? () => navigation.navigate('PunchDetail', { id: punchId }) : undefined}
    >
      <StatusLabel tone={TONE_BY_STATE[state]} label={t(`conflicts.states.${state}`)} />
      <DetailLines lines={listConflictLines(conflict)} />
      <AppText variant="caption">
        {comment ? t('common.quote', { text: comment }) : t(`conflicts.hints.${kind}`)}
      </AppText>
    </ListItem>
  );
}
