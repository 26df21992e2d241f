import { createContext, useCallback, useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from './AppText';
import { ConfirmDialog } from './ConfirmDialog';

const ConfirmationContext = createContext(null);

/**
 * Returns `confirm({ title, text, confirmLabel, cancelLabel?, isDestructive? })`, which resolves to
 * the user's answer. `text` names the consequence.
 */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}

export function ConfirmationProvider({ children }) {
  const [prompt, setPrompt] = useState(null);

  const confirm = useCallback(options => {
    Keyboard.dismiss();
    return new Promise(resolve => setPrompt({ options, resolve }));
  }, []);

  function closePrompt(isConfirmed) {
    setPrompt(null);
    prompt.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={confirm}>
      {children}
      {prompt ? (
        <ConfirmDialog
          {...prompt.options}
          onConfirm={() => closePrompt(true)}
          onClose={() => closePrompt(false)}
        >
          <AppText tone="neutral">{prompt.options.text}</AppText>
        </ConfirmDialog>
      ) : null}
    </ConfirmationContext>
  );
}
