import { Platform } from 'react-native';
import { startBrowserPreview } from './browser/startBrowserPreview';

if (Platform.OS === 'web') {
    void startBrowserPreview();
} else {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import would register the device services in the browser too.
    require('../index');
}
