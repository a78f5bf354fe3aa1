import { Platform } from 'react-native';

export default {
  effects: [
    {
      name: 'notifications',
      load: () => import('./components/NotificationEffect.js'),
    },
  ],
  profileSections: [
    {
      name: 'permissions',
      load: () => import('./components/PermissionsCard.js'),
    },
  ],
  // A browser notifies only while its page is open, so there the offer stays on Profile.
  homeCards:
    Platform.OS === 'web'
      ? []
      : [
          {
            name: 'notificationOffer',
            position: 0,
            load: () => import('./components/NotificationOfferCard.js'),
          },
        ],
};
