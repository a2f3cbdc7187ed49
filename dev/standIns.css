.notification {
  position: fixed;
  top: calc(8px + var(--inset-top, 0px));
  inset-inline: 8px;
  z-index: 10000;
}
.notification button {
  display: grid;
  gap: 2px;
  width: 100%;
  padding: 14px 18px;
  border: 0;
  border-radius: 20px;
  background: #26292b;
  box-shadow: 0 8px 24px #0005;
  color: #fff;
  font:
    15px/1.3 system-ui,
    sans-serif;
  text-align: start;
  cursor: pointer;
}

.tab-notice {
  position: fixed;
  inset: 0;
  align-content: center;
  margin: 0;
  padding: 32px;
  background: #16191b;
  color: #fff;
  font:
    17px/1.4 system-ui,
    sans-serif;
  text-align: center;
}

.scanner {
  display: grid;
  flex: 1;
  gap: 12px;
  place-content: center;
  padding: 16px;
  background: #16191b;
  color: #fff;
  font:
    15px system-ui,
    sans-serif;
  cursor: pointer;
}
.scanner input {
  width: 200px;
}

.date-picker {
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid GrayText;
  border-radius: 12px;
  font:
    17px system-ui,
    sans-serif;
}

/* A phone mirrors the alignment of text in a right-to-left layout. A browser does not. */
:not(input, textarea)[style*='direction: rtl'][style*='text-align: left'] {
  text-align: right !important;
}
