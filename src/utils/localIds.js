import uuid from 'react-native-uuid';

// The package is CommonJS with a `default` export, which Metro unwraps and Node.js does not.
const { v4 } = uuid.default ?? uuid;

export const createLocalId = () => v4();
