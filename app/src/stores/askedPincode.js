import { create } from 'zustand';
import { onSignOut } from './signOut';

const useStore = create(() => ({ pincode: undefined }));

/** The pincode that delivery was last asked about. It stays for the next product, until the app is closed. */
export const useAskedPincode = () => useStore(state => state.pincode);

export const askAboutPincode = pincode => useStore.setState({ pincode });

onSignOut(() => askAboutPincode(undefined));
