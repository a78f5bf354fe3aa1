// Work goes on without an optional permission.
export const PERMISSIONS = {
  location: { icon: 'location-outline', tone: 'blue' },
  steps: { icon: 'footsteps-outline', tone: 'green', isOptional: true },
  camera: { icon: 'camera-outline', tone: 'violet' },
  notifications: {
    icon: 'notifications-outline',
    tone: 'amber',
    isOptional: true,
  },
};

export const isPermissionUsable = status =>
  ['granted', 'while-using', 'unknown'].includes(status);
