import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// Each root is loaded on demand, because the preview cannot load native modules.
const Root = lazy(() =>
  Platform.OS === 'web' ? import('./preview/PreviewRoot') : import('./PhoneRoot'),
);

registerRootComponent(Root);
