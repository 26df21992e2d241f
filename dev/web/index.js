import { browserAdapters } from '../../web/adapters';
import { mountApp } from '../../web/mountApp';
import { createDemoSignIn } from '../DemoSignIn';

// Vite proxies the development mailbox on the page's own origin.
mountApp({ ...browserAdapters, SignInFooter: createDemoSignIn(window.location.origin) });
