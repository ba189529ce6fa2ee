html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
  /* Unlike `hidden`, this keeps an off-screen sheet from making the page scrollable. */
  overflow: clip;
}

/* Phones draw no persistent scroll bars and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A FlashList on a screen with `display: none` measures every row as empty and mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.desktop {
  display: grid;
  place-items: center;
  background: #e9e5f3;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 0;
  border-radius: 44px;
  box-shadow:
    0 0 0 10px #14121c,
    0 24px 64px 10px rgb(20 18 28 / 30%);
}

@media (prefers-color-scheme: dark) {
  .desktop {
    background: #2b2538;
  }
}

.simulated-phone {
  --top-inset: 47px;
  --bottom-inset: 34px;
  background: white;
}

@media (max-height: 680px) {
  .simulated-phone {
    --top-inset: 24px;
    --bottom-inset: 16px;
  }
}

/* A page cannot set env(), so override the element from which the safe-area library reads it. */
.simulated-phone > [style*='safe-area-inset'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

/* White with `difference` contrasts with both the light and the dark theme. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
  text-size-adjust: 100%;
}

.status-bar {
  inset: 0 28px auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--top-inset);
}

.status-bar::before {
  content: '9:41';
  font:
    15px PlusJakartaSans-SemiBold,
    sans-serif;
}

/* The signal, Wi-Fi and battery glyphs. */
.status-bar::after {
  content: '\F08BE\F05A9\F0079';
  font: 16px MaterialDesignIcons;
  letter-spacing: 3px;
}

.home-indicator {
  inset: auto 33% 6px;
  height: 5px;
  border-radius: 3px;
  background: white;
}
