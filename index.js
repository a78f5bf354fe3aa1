import { createPhonePlatform } from './src/platform/index.js';
import { registerApp } from './src/platform/registerApp.js';

registerApp(createPhonePlatform());
