import { browserAdapters } from './adapters';
import { mountApp } from './mountApp';

mountApp(browserAdapters);
