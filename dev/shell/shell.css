.shell {
  display: flex;
  flex: 1;
  gap: 56px;
  align-items: center;
  justify-content: center;
  background: light-dark(#e9eeec, #0b0f0e);
  color: light-dark(#16211d, #e6edea);
  color-scheme: light dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.phone {
  position: relative;
  width: 390px;
  height: min(844px, 100vh - 48px);
  overflow: hidden;
  border: 10px solid #15181a;
  border-radius: 54px;
  background: #15181a;
  box-shadow:
    0 0 0 2px #4a5054,
    0 24px 60px #0004;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.phone div {
  position: absolute;
  pointer-events: none;
}

.phone-time {
  top: 15px;
  left: 34px;
  color: #fff;
  font-weight: 600;
  text-shadow: 0 0 3px #0008;
}

.phone-cutout {
  top: 10px;
  left: 140px;
  width: 110px;
  height: 30px;
  border-radius: 15px;
  background: #000;
}

.phone-home-indicator {
  bottom: 8px;
  left: 128px;
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #808684;
}

/* The app's document inside the frame. An iframe has no safe area, so this supplies a phone's. */
.framed {
  --inset-top: 47px;
}

.framed [style*='safe-area-inset'] {
  padding-block: var(--inset-top) 34px !important;
}

.framed * {
  scrollbar-width: none;
}

.toolbar {
  box-sizing: border-box;
  width: 380px;
  max-height: calc(100vh - 28px);
  padding: 24px;
  overflow: auto;
  border-radius: 16px;
  background: light-dark(#fff, #18201d);
}

.toolbar h1 {
  margin: 0;
  font-size: 18px;
}

.toolbar h2 {
  margin: 22px 0 8px;
  font-size: 14px;
}

.toolbar p {
  margin: 4px 0 8px;
  color: light-dark(#52615b, #a3b3ac);
}

.toolbar-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.toolbar :is(button, select) {
  flex: 1 0 25%;
  width: 100%;
  min-width: max-content;
  min-height: 38px;
  padding: 0 10px;
  border: 1px solid light-dark(#c5cfcb, #3a4742);
  border-radius: 8px;
  background: light-dark(#f5f8f7, #222c28);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.toolbar button:hover {
  border-color: currentColor;
}

.toolbar label {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 30px;
}
