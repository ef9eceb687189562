import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import { deviceServices } from '@/services/deviceServices';

import { browserServices } from './browserServices';

const services = Platform.OS === 'web' ? browserServices : deviceServices;

registerRootComponent(() => <App services={services} />);
