import { useState } from 'react';
import { TopBar } from '../../components/TopBar';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(submittedEmail) {
    setEmail(submittedEmail);
    setIsCodeSent(true);
  }

  return (
    <>
      <TopBar />
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
      )}
    </>
  );
}
