import { Linking } from 'react-native';
import type { Links } from '../system';

export const links: Links = {
  subscribe(listener) {
    let isSubscribed = true;
    // On Android this module outlives an activity, and each activity has its own launch URL.
    Linking.getInitialURL().then(launchUrl => {
      if (launchUrl && isSubscribed) {
        listener(launchUrl);
      }
    });
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
  openDialer: phoneNumber => Linking.openURL(`tel:${phoneNumber}`),
  openAppSettings: () => Linking.openSettings(),
};
