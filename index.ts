import { registerApp } from '@/components/shell/registerApp';
import { createDeviceDependencies } from '@/utils/platform/deviceDependencies';
import { createServices } from '@/utils/services';

registerApp(createServices(createDeviceDependencies()));
