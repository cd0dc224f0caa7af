@font-face {
  font-family: 'Sora-Regular';
  src: url('../src/assets/fonts/Sora-Regular.ttf');
}

@font-face {
  font-family: 'Sora-Medium';
  src: url('../src/assets/fonts/Sora-Medium.ttf');
}

@font-face {
  font-family: 'Sora-SemiBold';
  src: url('../src/assets/fonts/Sora-SemiBold.ttf');
}

@font-face {
  font-family: 'Sora-Bold';
  src: url('../src/assets/fonts/Sora-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  /* A sideways swipe changes the day, and must not also leave the page. */
  overscroll-behavior-x: none;
}

#root {
  display: flex;
}

/* Fields of several lines grow with their text, as they do on the phones. */
textarea {
  field-sizing: content;
}
