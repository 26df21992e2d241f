import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the statement of a balance. */
export function useOpenStatement() {
  const navigation = useNavigation();
  return ({ memberId, leaveTypeId }) => navigation.navigate('Statement', { memberId, leaveTypeId });
}
