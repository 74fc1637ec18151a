@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url('../../src/assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../../src/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../../src/assets/fonts/PlusJakartaSans-Bold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url('../../src/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}
body {
  margin: 0;
  background: #081a33;
}
#phone {
  display: flex;
  height: 100dvh;
  max-width: 430px;
  margin: auto;
  overflow: hidden;
}

/* The app draws its own outline around the box. */
input,
textarea {
  outline: none;
}
