import { installNativeModule } from './install';

installNativeModule('RNMapsAirModule', {});
