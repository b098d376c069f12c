body {
  background: #2a2f3d;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 48px);
  margin: auto;
  border: 10px solid #0b0d14;
  border-radius: 52px;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
.phone > div[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

/* The camera cutout and the home indicator show whether content stays inside the insets. */
.phone::before,
.phone::after {
  content: '';
  position: fixed;
  left: 50%;
  z-index: 10000;
  border-radius: 20px;
  transform: translateX(-50%);
  pointer-events: none;
}

.phone::before {
  top: 11px;
  width: 104px;
  height: 28px;
  background: #000;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #808593;
}

/* A phone has no scroll bars that take up width, and no focus ring inside a text field. */
.phone * {
  scrollbar-width: none;
}

.phone input,
.phone textarea {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. The thumb precedes the input. */
.phone div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
