import './src/services/strict-zod';
import './src/services/background';
import { registerRootComponent } from 'expo';
import { App } from './src/App';

registerRootComponent(App);
