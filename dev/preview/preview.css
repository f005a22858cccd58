html, body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #202226;
  font-family: Roboto-Regular, sans-serif;
  /* Each font file is its own family, as on the phone. */
  font-synthesis: none;
}

#phone {
  position: relative;
  flex: none;
  width: 100%;
  height: 100%;
  background: #000;
  /* Clips the app and makes the frame the containing block of its fixed-position elements. */
  contain: strict;
}

#app {
  display: flex;
  flex-direction: column;
  height: 100%;
  isolation: isolate;
}

#app * {
  scrollbar-width: none;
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

@media (min-width: 600px) {
  body {
    gap: min(48px, 3vw);
    padding: 0 16px;
  }

  #phone, #dev-panel {
    height: min(844px, 100% - 24px);
  }

  #phone {
    width: 390px;
    border-radius: 16px;
    box-shadow: 0 0 0 6px #4a4e55;
  }

  #dev-panel {
    display: block;
    flex: 0 1 340px;
    overflow-y: auto;
  }
}
