// The entry of the phone app's debug builds.
import '../src/native/polyfills';
import { nativeAdapters } from '../src/native/adapters';
import { registerApp } from '../src/native/registerApp';
import { createDemoSignIn } from './DemoSignIn';
import { createFakePush } from './fakePush';

const USE_NATIVE_PUSH_SERVICE = false;

// The development mailbox listens one port above the API.
const mailboxUrl = nativeAdapters.apiUrl.replace(/\d+$/, port => Number(port) + 1);

registerApp({
  ...nativeAdapters,
  push: USE_NATIVE_PUSH_SERVICE ? nativeAdapters.push : createFakePush(),
  SignInFooter: createDemoSignIn(mailboxUrl),
});
