import { Platform } from 'react-native';

import { registerApp } from '@/app/registerApp';
import { deviceServices } from '@/src/services/deviceServices';

import { browserServices } from './browserServices';

registerApp(Platform.OS === 'web' ? browserServices : deviceServices);
