import { useTranslation } from 'react-i18next';
import { ListSection } from '../../../components/ListSection';
import { OptionItem } from '../../../components/OptionItem';
import { useMemberships, useSelectMembership } from '../../../queries/auth';
import { useViewer } from '../../../queries/viewer';
import { useQueuedTaps } from '../../../stores/punchQueue';
import { showErrorToast } from '../../../utils/toast';

/** Renders nothing for an address with one membership. */
export function MembershipsSection() {
  const { t } = useTranslation();
  const { member } = useViewer();
  const memberships = useMemberships().data?.items ?? [];
  const selectMembership = useSelectMembership();
  // Switching changes whom the token acts as, so a tap in flight would reach the other membership.
  const isBlocked = useQueuedTaps().pendingTaps.length > 0;

  function switchMembership(memberId) {
    if (memberId !== member.id) {
      selectMembership.mutate({ memberId }, { onError: showErrorToast });
    }
  }

  if (memberships.length < 2) {
    return null;
  }
  return (
    <ListSection
      title={t('settings.switchOrg')}
      note={isBlocked ? t('settings.switchBlocked') : undefined}
    >
      {memberships.map(({ memberId, orgName, role }) => (
        <OptionItem
          key={memberId}
          title={orgName}
          description={t(`roles.${role}`)}
          isSelected={memberId === member.id}
          disabled={isBlocked || selectMembership.isPending}
          onPress={() => switchMembership(memberId)}
        />
      ))}
    </ListSection>
  );
}
