@font-face {
  font-family: 'NotoSansOlChiki-Regular';
  src: url('../../assets/fonts/NotoSansOlChiki-Regular.ttf');
}
@font-face {
  font-family: 'NotoSansOlChiki-Bold';
  src: url('../../assets/fonts/NotoSansOlChiki-Bold.ttf');
}
@font-face {
  font-family: 'Ionicons';
  src: url('../../assets/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field or a dialog. */
input,
textarea,
div:focus-visible {
  outline: none;
}

.phone {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
}

/* The system font scale. Icons and keys, which do not scale, are aria-hidden. */
:is([dir='auto'], input, textarea):not(
    [aria-hidden='true'],
    [aria-hidden='true'] *,
    [dir='auto'] *
  ) {
  zoom: var(--font-scale, 1);
}

.system-keyboard {
  touch-action: none;
  user-select: none;
}

.navigation-bar {
  display: block;
  width: 100%;
  height: 24px;
  padding: 0 24px;
  border: 0;
  font: 16px Ionicons;
  text-align: left;
  cursor: pointer;
}

.system-notice {
  position: fixed;
  inset: 28px 16px auto;
  z-index: 10000;
  padding: 12px 16px;
  border-radius: 12px;
  background: #334155;
  color: #fff;
  font: 14px 'NotoSansOlChiki-Regular', sans-serif;
  white-space: pre-wrap;
  max-height: 120px;
  overflow: hidden;
  pointer-events: none;
}

.preview-page {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  min-height: 100%;
  padding: 16px;
  background: #cbd5e1;
  color: #111827;
  font: 14px system-ui, sans-serif;
}

.preview-page iframe {
  border: 8px solid #111827;
  border-radius: 32px;
}

.controls {
  display: grid;
  gap: 12px;
  width: 240px;
  padding: 24px;
  border-radius: 16px;
  background: #fff;
}

.controls h1 {
  margin: 0;
  font-size: 18px;
}

.controls label {
  display: grid;
  gap: 4px;
}

.controls :is(select, button) {
  padding: 6px;
  font: inherit;
}
