import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import { nativeAdapters } from './src/platform/native/nativeAdapters';
import { SandglassApp } from './src/SandglassApp';

function ProductionApp() {
  return <SandglassApp adapters={nativeAdapters} />;
}

registerRootComponent(ProductionApp);
