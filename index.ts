import { registerApp } from '@/app/registerApp';
import { deviceServices } from '@/src/services/deviceServices';

registerApp(deviceServices);
