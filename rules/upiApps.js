/** The UPI apps that can be opened to pay. Always aim at one: a bare `upi://` can open Potli itself. */
export const UPI_APPS = {
  phonepe: {
    name: 'PhonePe',
    androidPackage: 'com.phonepe.app',
    iosLink: 'phonepe://pay',
  },
  gpay: {
    name: 'Google Pay',
    androidPackage: 'com.google.android.apps.nbu.paisa.user',
    iosLink: 'tez://upi/pay',
  },
  paytm: {
    name: 'Paytm',
    androidPackage: 'net.one97.paytm',
    iosLink: 'paytmmp://upi/pay',
  },
  bhim: {
    name: 'BHIM',
    androidPackage: 'in.org.npci.upiapp',
    iosLink: 'bhim://upi/pay',
  },
};

/** What a payment's `upiApp` may be. `qr` is a code for another phone to scan. */
export const UPI_APP_CHOICES = [...Object.keys(UPI_APPS), 'qr'];
