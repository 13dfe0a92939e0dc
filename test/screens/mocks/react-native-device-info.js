export const getModel = () => 'Pixel 9';
export const isPinOrFingerprintSet = async () => true;
