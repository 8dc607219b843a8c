import { Linking } from 'react-native';
import type { Links } from '../system';

export function createLinks(): Links {
  // getInitialURL keeps returning the launch URL, and a later subscriber must not open it again.
  let isLaunchUrlDelivered = false;

  return {
    subscribe(listener) {
      let isSubscribed = true;
      Linking.getInitialURL().then(launchUrl => {
        if (launchUrl && isSubscribed && !isLaunchUrlDelivered) {
          isLaunchUrlDelivered = true;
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
}
