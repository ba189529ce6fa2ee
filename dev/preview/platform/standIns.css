.stand-in-dialog,
.stand-in-banner {
  color-scheme: light dark;
  box-sizing: border-box;
  border: 0;
  background: light-dark(#ffffff, #2b2538);
  color: light-dark(#14121c, #f4f2f9);
  box-shadow: 0 8px 32px rgb(0 0 0 / 25%);
  font:
    15px/21px 'PlusJakartaSans-Regular',
    sans-serif;
}

.stand-in-dialog {
  width: 312px;
  padding: 24px 24px 12px;
  border-radius: 28px;
  outline: 0;
}

.stand-in-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.stand-in-dialog h2 {
  margin: 0 0 16px;
  font:
    20px/26px 'PlusJakartaSans-SemiBold',
    sans-serif;
}

.stand-in-dialog input {
  box-sizing: border-box;
  width: 100%;
  padding: 14px 16px;
  border: 0;
  border-radius: 12px;
  outline: 0;
  background: light-dark(#efe9fc, #18141f);
  color: inherit;
  font:
    24px/32px 'SpaceGrotesk-SemiBold',
    sans-serif;
}

.stand-in-actions {
  display: flex;
  justify-content: flex-end;
  margin-top: 12px;
}

.stand-in-actions button {
  min-width: 64px;
  min-height: 44px;
  border: 0;
  border-radius: 22px;
  background: none;
  color: light-dark(#6430d8, #b39bff);
  font:
    15px 'PlusJakartaSans-SemiBold',
    sans-serif;
  cursor: pointer;
}

.stand-in-banners {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
  grid-template-columns: minmax(0, 1fr);
  pointer-events: none;
}

.simulated-phone .stand-in-banners {
  top: 52px;
}

.stand-in-banner {
  display: flex;
  flex-direction: column;
  padding: 10px 16px;
  border-radius: 20px;
  text-align: left;
}

.stand-in-banner strong {
  font-family: 'PlusJakartaSans-SemiBold', sans-serif;
  font-weight: normal;
}

.stand-in-banner a {
  align-self: start;
  max-width: 100%;
  overflow: hidden;
  color: light-dark(#6430d8, #b39bff);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.stand-in-banner a,
.stand-in-notification {
  pointer-events: auto;
  cursor: pointer;
}

.stand-in-editor {
  flex-grow: 1;
  outline: 0;
  overflow-wrap: anywhere;
}

.stand-in-editor:empty::before {
  content: attr(aria-placeholder);
  color: var(--placeholder-color);
}

.stand-in-editor :is(p, ul, ol) {
  margin: 0;
}

.stand-in-editor a {
  color: var(--link-color);
}

.stand-in-web-view {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
}

.stand-in-map {
  position: absolute;
  inset: 0;
  overflow: hidden;
}

.stand-in-map > canvas {
  width: 100%;
  height: 100%;
  cursor: grab;
  touch-action: none;
}

.stand-in-map > button,
.stand-in-map > span {
  position: absolute;
  padding: 0;
  border: 0;
  background: none;
  transform: translate(-50%, -50%);
}

.stand-in-map > span,
.stand-in-map[data-static='true'] {
  pointer-events: none;
}
