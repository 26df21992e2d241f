import './src/native/polyfills';
import { nativeAdapters } from './src/native/adapters';
import { registerApp } from './src/native/registerApp';

registerApp(nativeAdapters);
