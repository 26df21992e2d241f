import { i18n } from '../../../i18n';

/** Returns the other member of a direct thread, or the audience of an announcement. */
export function getThreadTitle({ audience, targetId, peer, teamName, authorName }) {
  if (audience === 'direct') {
    return peer.fullName;
  }
  if (audience === 'all') {
    return i18n.t('messages.everyone');
  }
  if (targetId) {
    return teamName ?? i18n.t('messages.formerTeam');
  }
  return i18n.t('messages.teamOf', { name: authorName });
}
