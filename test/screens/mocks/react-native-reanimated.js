import { View } from 'react-native';

export const useReducedMotion = () => true;

export default { View };
