import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListItem } from '../../components/ListItem';
import { QueryList } from '../../components/QueryList';
import { useMemberships, useSelectMembership, useSignOut } from '../../queries/auth';
import { showErrorToast } from '../../utils/toast';

export function ChooseOrgScreen({ navigation }) {
  const { t } = useTranslation();
  const membershipsQuery = useMemberships();
  const selectMembership = useSelectMembership();
  const signOut = useSignOut();

  return (
    <QueryList
      query={membershipsQuery}
      getKey={membership => membership.memberId}
      empty={{ icon: 'briefcase', title: t('auth.noOrgs'), text: t('auth.noOrgsHint') }}
      renderItem={({ item: { memberId, orgName, role } }) => (
        <ListItem
          title={orgName}
          description={t(`roles.${role}`)}
          left={<InitialsAvatar name={orgName} />}
          disabled={selectMembership.isPending}
          onPress={() => selectMembership.mutate({ memberId }, { onError: showErrorToast })}
        />
      )}
      footer={
        <>
          <ActionButton
            variant={membershipsQuery.data?.items.length === 0 ? 'primary' : 'secondary'}
            label={t('auth.createOrg')}
            onPress={() => navigation.navigate('CreateOrg')}
          />
          <ActionButton variant="link" label={t('auth.signOut')} onPress={signOut} />
        </>
      }
    />
  );
}
