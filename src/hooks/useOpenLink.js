import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens an app path from the server, such as a notification's `link`. */
export function useOpenLink() {
  const linkTo = useLinkTo();
  return useCallback(link => linkTo(`/app${link}`), [linkTo]);
}
