import { StackActions, useLinkBuilder, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens an app path from the server, such as a notification's `link`. */
export function useOpenLink() {
  const navigation = useNavigation();
  const { buildAction } = useLinkBuilder();

  return useCallback(
    link => {
      const { name, params } = buildAction(`/app${link}`).payload;
      // A navigate action reuses the current screen, whose open sheet belongs to another record.
      navigation.dispatch(StackActions.push(name, params));
    },
    [navigation, buildAction],
  );
}
