import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { App } from './App';
import { name as componentName } from './app.json';
import { createDeviceServices } from './src/device/createDeviceServices';
import { startApp } from './src/features/lifecycle/thunks';
import { createStore } from './src/store/createStore';

// Created once per process, because Android remounts the component for each new activity.
const store = createStore(createDeviceServices());
store.dispatch(startApp());

function PhoneApp() {
  return createElement(App, { store, initialMetrics: initialWindowMetrics });
}

AppRegistry.registerComponent(componentName, () => PhoneApp);
