:root {
  color-scheme: light dark;
  --background: light-dark(#e3e8ed, #14181d);
  --surface: light-dark(#ffffff, #232a32);
  --text: light-dark(#161c22, #e8edf2);
  --secondary-text: light-dark(#5b6570, #a3adb8);
  --border: light-dark(#c5cdd5, #46515c);
  --error: light-dark(#b3261e, #ff8f85);
  accent-color: light-dark(#0b5c8a, #7cc4f2);
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    13px/1.4 Inter-Regular,
    sans-serif;
}

h2,
strong {
  font-family: Inter-SemiBold, sans-serif;
}

.phone {
  position: relative;
  height: 100dvh;
  overflow: hidden;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

#notifications {
  position: absolute;
  inset: 8px 8px auto;
  display: grid;
  gap: 6px;
}

.banner {
  display: flex;
  align-items: start;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  box-shadow: 0 6px 24px rgb(0 0 0 / 25%);
  font-size: 15px;
}

.banner button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.banner .content {
  display: grid;
  flex: 1;
  gap: 2px;
  padding: 12px 0 12px 16px;
  text-align: left;
  overflow-wrap: anywhere;
}

.banner .dismiss {
  width: 48px;
  height: 48px;
  color: var(--secondary-text);
  font-size: 22px;
}

#notifications small {
  color: var(--secondary-text);
}

/* A computer shows the frame. On a touch device the app fills the viewport. */
@media (min-width: 800px) and (pointer: fine), (min-width: 1200px) {
  body {
    display: flex;
    height: 100vh;
    align-items: center;
    justify-content: center;
    gap: 24px;
  }

  .phone,
  #panel {
    height: min(844px, 100vh - 36px);
  }

  .phone {
    flex: none;
    width: 390px;
    border: 10px solid light-dark(#161c22, #39424c);
    border-radius: 32px;
  }

  #panel {
    width: 340px;
    overflow-y: auto;
  }
}

/* A laptop screen is too low for the panel in one column. */
@media (min-width: 1200px) and (max-height: 800px) {
  #panel {
    display: grid;
    width: 680px;
    grid-template: auto 1fr / 1fr 1fr;
    align-items: start;
  }
  #panel .tags {
    grid-row: span 2;
  }
}
