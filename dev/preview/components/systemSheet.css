.system-sheet-backdrop {
  position: absolute;
  inset: 0;
  /* Above react-native-web's Modal. */
  z-index: 10000;
  display: flex;
  align-items: flex-end;
  background: rgb(0 0 0 / 60%);
}

.system-sheet {
  display: flex;
  flex-direction: column;
  gap: 12px;
  box-sizing: border-box;
  width: 100%;
  max-height: 90%;
  padding: 20px 16px 16px;
  border-radius: 20px 20px 0 0;
  background: #f2f2f7;
  color: #000;
  font-size: 20px;
  text-align: center;
  overflow-wrap: anywhere;

  h2, p {
    margin: 0;
  }

  h2 {
    font: 24px Roboto-Bold;
  }

  img {
    min-height: 0;
    max-height: 320px;
    object-fit: contain;
  }

  a, button {
    flex: none;
    border: 0;
    border-radius: 12px;
    background: #fff;
    color: #0040a8;
    font: 20px/64px Roboto-Bold;
    text-decoration: none;
    cursor: pointer;
  }
}
