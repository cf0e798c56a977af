import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createBrowserServices } from './browser/createBrowserServices';
import { PhoneFrame } from './browser/PhoneFrame';
import { createPhoneServices } from './createDevServices';
import { DevRoot } from './DevRoot';

const props =
  Platform.OS === 'web'
    ? { servicesPromise: createBrowserServices(), Frame: PhoneFrame }
    : { servicesPromise: Promise.resolve(createPhoneServices()) };

registerRootComponent(() => createElement(DevRoot, props));
