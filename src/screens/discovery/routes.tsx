import { Stack } from '../../navigation/stack';
import { PhotoViewerScreen } from './PhotoViewerScreen';

export const discoveryRoutes = (
  <>
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      // The iOS back swipe would compete with the swipe to the previous photo.
      options={{ animation: 'fade', gestureEnabled: false }}
    />
  </>
);
