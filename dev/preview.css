:root {
  --inset-top: 59px;
  --inset-bottom: 34px;
  --frame-margin: max(16px, (100vh - 852px) / 2);
  color-scheme: dark;
  font-synthesis: none;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background: #1b1b1f;
  color: #f2f2f2;
  font:
    13px/1.4 'Inter-Regular',
    sans-serif;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  overflow: hidden;
}

/* SafeAreaProvider reads its insets from the computed padding of this element, less its own distance from the window's edge. */
body > div[style*='safe-area-inset-top'] {
  padding: calc(var(--inset-top) + var(--frame-margin)) 0 calc(var(--inset-bottom) + var(--frame-margin)) !important;
}

.phone {
  position: relative;
  display: flex;
  width: 393px;
  height: calc(100vh - 2 * var(--frame-margin));
  overflow: hidden;
  border-radius: 54px;
  background: #000;
  box-shadow:
    0 0 0 8px #050505,
    0 0 0 10px #45454c,
    0 30px 80px #000a;
}
.status-bar {
  position: absolute;
  inset: 0 0 auto;
  height: var(--inset-top);
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 32px 0 48px;
  font: 16px 'Inter-SemiBold';
}
.status-bar span {
  display: flex;
  gap: 5px;
}
.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 68px);
  width: 136px;
  height: 5px;
  border-radius: 3px;
}
.status-bar,
.home-indicator {
  pointer-events: none;
}

/* Text inputs and switches look as they do on iOS. */
.phone input,
.phone textarea {
  outline: none;
}
.phone textarea {
  field-sizing: content;
}
.phone * {
  scrollbar-width: none;
}
.phone div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
.phone div:has(> input[role='switch']) > div:first-child {
  height: 100%;
  border-radius: 16px !important;
}
.phone div:has(> input[role='switch']) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin: 0 0 0 2px !important;
  background: #fff !important;
}
.phone div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -29px !important;
}
.date-picker {
  padding: 7px 10px;
  border: 0;
  border-radius: 8px;
  background: #7676803d;
  font: 15px 'Inter-Regular';
}

.dialog-scrim {
  color: light-dark(#000, #f2f2f2);
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 8px;
  padding: 8px 8px max(8px, var(--inset-bottom));
  background: light-dark(#0005, #0009);
}
[data-color-scheme='light'] .dialog-scrim {
  color-scheme: light;
}
.dialog-scrim.action-sheet {
  justify-content: flex-end;
}
.dialog-group {
  overflow: hidden;
  border-radius: 14px;
  background: light-dark(#f4f4f6, #2c2c2e);
  text-align: center;
}
.dialog-scrim.alert .dialog-group {
  width: 270px;
  align-self: center;
}
.dialog-group header {
  padding: 16px;
}
.dialog-group h2 {
  margin: 0 0 2px;
  font: 17px 'Inter-SemiBold';
}
.action-sheet h2 {
  color: light-dark(#666, #9a9a9a);
  font-size: 13px;
}
.dialog-group button {
  display: block;
  width: 100%;
  min-height: 48px;
  border: 0;
  background: none;
  color: light-dark(#0066dd, #409cff);
  font: 17px 'Inter-Regular';
  cursor: pointer;
}
.dialog-group * + button {
  border-top: 1px solid light-dark(#0000001f, #ffffff1f);
}
.dialog-group button.destructive {
  color: light-dark(#d70015, #ff6961);
}

.panel {
  width: 320px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}
.panel h1 {
  margin: 0;
  font: 28px 'BarlowCondensed-ExtraBold';
  text-transform: uppercase;
}
.panel h2 {
  width: 100%;
  margin: 0;
  color: #9a9a9a;
  font: 11px 'Inter-SemiBold';
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.panel section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-top: 10px;
  padding: 12px;
  border-radius: 14px;
  background: #26262b;
}
.panel p {
  width: 100%;
  margin: 0;
}
.panel button,
.panel select {
  max-width: 100%;
  padding: 7px 11px;
  border: 0;
  border-radius: 9px;
  background: #3a3a41;
  color: inherit;
  font: 13px 'Inter-Medium';
  cursor: pointer;
}
.panel button:hover {
  background: #4a4a53;
}
.panel-toggle {
  display: none;
}

@media (max-width: 799px) {
  :root {
    --frame-margin: 0px;
  }
  .phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }
  .panel {
    position: fixed;
    inset: 0;
    width: auto;
    max-height: none;
    padding: 60px 16px 16px;
    background: #1b1b1f;
  }
  .panel:not(.open) {
    display: none;
  }
  .panel-toggle {
    position: fixed;
    top: calc(var(--inset-top) / 2 - 10px);
    left: calc(50% - 24px);
    z-index: 1;
    display: block;
    width: 48px;
    height: 20px;
    border: 0;
    border-radius: 10px;
    background: #7676803d;
    color: #9a9a9a;
    font: 10px 'Inter-SemiBold';
  }
}

/* A phone with a Home button. */
@media (max-width: 799px) and (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
  .status-bar {
    padding: 0 8px;
    font-size: 12px;
  }
  .home-indicator {
    display: none;
  }
}
