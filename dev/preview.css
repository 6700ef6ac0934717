@font-face {
  font-family: Baloo2-Bold;
  src: url('../assets/fonts/Baloo2-Bold.ttf');
}
@font-face {
  font-family: Quicksand-Medium;
  src: url('../assets/fonts/Quicksand-Medium.ttf');
}
@font-face {
  font-family: Quicksand-Bold;
  src: url('../assets/fonts/Quicksand-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: clip;
}

/*
 * In a desktop window the body becomes the phone. Containment keeps sheets and
 * dialogs inside it. A narrower window is filled, as a tablet would be.
 */
@media (min-width: 1200px) and (hover: hover) {
  html {
    display: grid;
    place-items: center;
    background: light-dark(#dee3ea, #0b0c12);
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 28px;
    box-shadow: 0 12px 48px #0004;
    contain: strict;
  }
}
