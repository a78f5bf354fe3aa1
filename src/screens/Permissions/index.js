import { Platform } from 'react-native';

export default {
  effects: [
    { name: 'notifications', load: () => import('./NotificationEffect.js') },
  ],
  profileSections: [
    { name: 'permissions', load: () => import('./PermissionsCard.js') },
  ],
  // A browser notifies only while its page is open, so there the offer stays on Profile.
  homeCards:
    Platform.OS === 'web'
      ? []
      : [
          {
            name: 'notificationOffer',
            position: 0,
            load: () => import('./NotificationOfferCard.js'),
          },
        ],
};
