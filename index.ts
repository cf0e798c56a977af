import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/app/App';
import { createDeviceServices } from '@/services/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => createElement(SafeAreaProvider, null, createElement(App, { services })));
