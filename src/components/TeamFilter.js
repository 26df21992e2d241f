import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTeams } from '../queries/members';
import { TeamSelect } from './TeamSelect';

/** Chooses `team` (`{ id, name }`, or null for all). Renders nothing when there are no teams. */
export function TeamFilter({ team, onChange, style }) {
  const { t } = useTranslation();
  const hasTeams = useTeams({ search: '' }).data?.items.length > 0;

  return hasTeams || team ? (
    <View style={style}>
      <TeamSelect team={team} noneLabel={t('common.allTeams')} onChange={onChange} />
    </View>
  ) : null;
}
