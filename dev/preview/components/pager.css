.pager, .pager > div {
  position: absolute;
  inset: 0;
}

.pager {
  overflow: clip;
  user-select: none;
}

.pager, .pager * {
  touch-action: pan-y;
}

/* The native pager stretches each child over the page. */
.pager > div {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
}
