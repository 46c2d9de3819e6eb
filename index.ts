import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/App';
import { createNativeServices } from '@/native-modules/createNativeServices';

// The navigator hides the launch screen once the first screen is ready.
void preventAutoHideAsync();

const services = createNativeServices();
registerRootComponent(() => createElement(App, { services }));
