import { Platform } from 'react-native';

import { registerApp } from '@/components/shell/registerApp';
import { addDemoProfileOnce } from '@/dev/demoProfile';
import { getBundleHost } from '@/dev/getBundleHost';
import { createBrowserDependencies } from '@/dev/preview/browserDependencies';
import { loadCanvasKit } from '@/dev/preview/loadCanvasKit';
import { createDeviceDependencies } from '@/utils/platform/deviceDependencies';
import { createServices } from '@/utils/services';

const isBrowser = Platform.OS === 'web';
const dependencies = isBrowser ? createBrowserDependencies() : createDeviceDependencies();
const services = createServices(dependencies);

// The simulator runs on the computer that serves the bundle.
void addDemoProfileOnce(services.profileStore, dependencies.keyValueStore, getBundleHost());

if (isBrowser) void loadCanvasKit().then(() => registerApp(services));
else registerApp(services);
