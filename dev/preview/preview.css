html {
  display: flex;
  align-items: center;
  justify-content: center;
  height: 100%;
  overflow: hidden;
  background: #202226;
  font-family: Roboto-Regular, sans-serif;
  /* Each font file is its own family, as on the phone. */
  font-synthesis: none;
}

/* The body is the phone's screen, because react-native-web appends each Modal to it. */
body {
  flex: none;
  width: 100%;
  height: 100%;
  margin: 0;
  background: #000;
  /* Clips the app and makes the body the containing block of its fixed-position elements. */
  contain: strict;
}

body :not(#dev-panel) {
  scrollbar-width: none;
}

#app {
  display: flex;
  flex-direction: column;
  height: 100%;
  isolation: isolate;
}

#tab-conflict {
  position: absolute;
  inset: 40% 24px auto;
  color: #fff;
  font-size: 24px;
  text-align: center;
}

#dev-panel {
  display: none;
}

@media (min-width: 720px) {
  html {
    --phone-width: 390px;
    --gap: min(48px, 3vw);
    --panel-width: min(340px, 100vw - var(--phone-width) - 3 * var(--gap));

    padding-right: calc(var(--gap) + var(--panel-width));
  }

  body, #dev-panel {
    height: min(844px, 100vh - 24px);
  }

  body {
    width: var(--phone-width);
    border-radius: 16px;
    box-shadow: 0 0 0 6px #4a4e55;
  }

  /* As a popover, the panel is in the top layer and outside the body's containment. */
  #dev-panel {
    display: block;
    left: calc((100vw + var(--phone-width) + var(--gap) - var(--panel-width)) / 2);
    width: var(--panel-width);
    margin: auto 0;
    padding: 0;
    border: 0;
    background: none;
  }
}
