import { ChooseOrgScreen } from '../../screens/auth/ChooseOrgScreen';
import { CreateOrgScreen } from '../../screens/auth/CreateOrgScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';

export const signInRoutes = [
  { name: 'SignIn', component: SignInScreen, options: { headerShown: false } },
];

export const membershipRoutes = [
  { name: 'ChooseOrg', component: ChooseOrgScreen },
  { name: 'CreateOrg', component: CreateOrgScreen },
];
