import { NativeModules } from 'react-native';

/**
 * Stands in for a library's Android half, so that an adapter runs against its
 * real JavaScript half. Import the stand-in before the adapter.
 */
export function installNativeModule(name, methods) {
  NativeModules[name] = {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({}),
    ...methods,
  };
}
