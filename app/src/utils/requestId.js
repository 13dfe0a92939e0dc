import uuid from 'react-native-uuid';

export const newRequestId = () => uuid.v4();
