const WIDEST_PHONE = 700;

// The frame holds this same page, which is phone-sized there.
if (window.innerWidth > WIDEST_PHONE) {
  import('./desk/index.js');
} else {
  import('./runApp.js');
}
