import './src/services/strict-zod';
import './src/services/background';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { mendBrowserQuirks } from './src/services/browser-quirks';

mendBrowserQuirks();
registerRootComponent(App);
