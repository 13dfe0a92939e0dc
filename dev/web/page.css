@font-face {
  font-family: Poppins-Regular;
  src: url('../../app/src/assets/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: url('../../app/src/assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-Bold;
  src: url('../../app/src/assets/fonts/Poppins-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  background: #1a1a2e;
}

/* As on a phone: no scroll bars, and a field's own border shows its focus. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * As on a phone, what is covered keeps its layout. The navigator would hide a screen with
 * `display: none`, where a list measures every row as empty and loses its place.
 */
#root [aria-hidden='true'][style*='display: none'],
#root [inert] {
  display: flex !important;
  content-visibility: hidden;
}
