import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { ListSection } from '../../../components/ListSection';
import { Page } from '../../../components/Page';
import { QueryView } from '../../../components/QueryView';
import { SwitchItem } from '../../../components/SwitchItem';
import {
  useNotificationPreferences,
  useUpdateNotificationPreference,
} from '../../../queries/settings';
import { useViewer } from '../../../queries/viewer';
import { showErrorToast } from '../../../utils/toast';

const CHANNEL_FIELDS = ['isAlertEnabled', 'isEmailEnabled'];

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { email } = useViewer().member;
  const preferencesQuery = useNotificationPreferences();

  return (
    <Page>
      <Callout icon="bell" text={t('settings.inboxNote')} />
      <QueryView query={preferencesQuery}>
        {({ items }) =>
          CHANNEL_FIELDS.map(field => (
            <ListSection
              key={field}
              title={t(`settings.channels.${field}`)}
              note={t(`settings.channelNotes.${field}`, { email })}
            >
              {items.map(preference => (
                <PreferenceSwitch key={preference.category} preference={preference} field={field} />
              ))}
            </ListSection>
          ))
        }
      </QueryView>
    </Page>
  );
}

function PreferenceSwitch({ preference, field }) {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useUpdateNotificationPreference(preference.category);
  const category = t(`settings.categories.${preference.category}`);

  return (
    <SwitchItem
      title={category}
      aria-label={t('settings.switchLabel', { channel: t(`settings.channels.${field}`), category })}
      isOn={isPending ? variables[field] : preference[field]}
      onChange={isOn => mutate({ [field]: isOn }, { onError: showErrorToast })}
    />
  );
}
