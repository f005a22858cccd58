.date-picker {
  box-sizing: border-box;
  width: 100%;
  min-height: 64px;
  padding: 0 8px;
  border: 2px solid;
  border-radius: 12px;
  background: light-dark(#fff, #000);
  color: light-dark(#000, #fff);
  font: 20px Roboto-Regular;
}
