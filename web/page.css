@font-face {
  font-family: Pretendard-Regular;
  src: url('../src/assets/fonts/Pretendard-Regular.otf');
  font-display: swap;
}

@font-face {
  font-family: Pretendard-Bold;
  src: url('../src/assets/fonts/Pretendard-Bold.otf');
  font-display: swap;
}

@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

html {
  height: 100%;
  color-scheme: light dark;
  background: light-dark(#e4e7eb, #000000);
}

/*
 * The body is the phone. Dialogs and sheets are fixed children of it, and the
 * transform keeps them inside.
 */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
  background: light-dark(#f5f5f5, #121212);
  word-break: keep-all;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  height: 100%;
}

* {
  scrollbar-width: none;
}

/* As on a phone, the caret shows which field has the focus. */
input,
textarea {
  outline: none;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}
