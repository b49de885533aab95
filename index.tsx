import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { App } from './src/App';
import { createIgBroker } from './src/broker/ig-broker';
import { IG_BASE_URLS } from './src/broker/ig-hosts';
import { protectAppSwitcherPreview } from './src/device/app-switcher';
import { createDeviceServices } from './src/device/device-services';
import { deleteTemporaryFiles } from './src/device/file-exchange';
import { bundledFxRates } from './src/fx/bundled-fx-rates';
import type { Services } from './src/services';
import { createRepository } from './src/storage/repository';
import { createSqliteAdapter } from './src/storage/sqlite-adapter';
import {
  createAndroidWidgetWriter,
  registerAndroidWidgetTask,
} from './src/widgets/android/android-widget-writer';
import { createIosWidgetWriter } from './src/widgets/ios/ios-widget-writer';

// Android also evaluates this file without a screen, to redraw the widget. Module scope must
// therefore never prompt, open the database or send a request.

const CREDENTIALS_KEY = 'ig-credentials';
const DATABASE_NAME = 'position-tracker';

const deviceServices = createDeviceServices(CREDENTIALS_KEY);
const createWidgetWriter =
  Platform.OS === 'ios' ? createIosWidgetWriter : createAndroidWidgetWriter;

const services: Services = {
  ...deviceServices,
  broker: createIgBroker({ baseUrls: IG_BASE_URLS }),
  repository: createRepository(() => createSqliteAdapter(DATABASE_NAME)),
  fxRates: bundledFxRates,
  widgetWriter: createWidgetWriter(deviceServices.clock),
};

function Root() {
  useEffect(() => {
    void protectAppSwitcherPreview();
    void deleteTemporaryFiles();
  }, []);
  return <App services={services} onReady={SplashScreen.hide} />;
}

void SplashScreen.preventAutoHideAsync();
if (Platform.OS === 'android') registerAndroidWidgetTask(deviceServices.clock);
registerRootComponent(Root);
