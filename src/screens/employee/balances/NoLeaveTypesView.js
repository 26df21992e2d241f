import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../../components/EmptyView';
import { useHasPermission } from '../../../queries/viewer';

export function NoLeaveTypesView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    label: t('home.addLeaveTypes'),
    onPress: () => navigation.navigate('LeavePolicy'),
  };

  return (
    <EmptyView
      icon="sun"
      title={t('leave.noTypes')}
      text={t('leave.noTypesHint')}
      action={useHasPermission('org.manage') ? action : undefined}
    />
  );
}
