import axios from 'axios';
import { InitialsAvatar } from '../src/components/InitialsAvatar';
import { ListItem } from '../src/components/ListItem';
import { ListSection } from '../src/components/ListSection';
import { useRequestCode, useVerifyCode } from '../src/queries/auth';
import { showErrorToast } from '../src/utils/toast';
import { DEMO_LOGINS } from './demo/people';

/** Returns a component that runs the real sign-in with the code from the development mailbox. */
export function createDemoSignIn(mailboxUrl) {
  return function DemoSignIn() {
    const requestCode = useRequestCode();
    const verifyCode = useVerifyCode();

    async function signIn(email) {
      await requestCode.mutateAsync({ email });
      const { data } = await axios.get(`${mailboxUrl}/demo-codes`);
      await verifyCode.mutateAsync({ email, code: data[email] });
    }

    return (
      <ListSection title="Demo logins">
        {DEMO_LOGINS.map(({ email, fullName, roleLabel }) => (
          <ListItem
            key={email}
            title={roleLabel}
            description={fullName}
            left={<InitialsAvatar name={fullName} />}
            disabled={requestCode.isPending || verifyCode.isPending}
            onPress={() => signIn(email).catch(showErrorToast)}
          />
        ))}
      </ListSection>
    );
  };
}
