/* The colour properties come from src/theme/colors.ts at build time. */

@font-face {
  font-family: 'Instrument Sans';
  font-weight: 400;
  src: url('../../assets/fonts/InstrumentSans-Regular.ttf');
}

@font-face {
  font-family: 'Instrument Sans';
  font-weight: 600;
  src: url('../../assets/fonts/InstrumentSans-SemiBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden],
[data-connection='connected'] [data-visible-when]:not([data-visible-when~='connected']),
[data-connection='unreachable'] [data-visible-when]:not([data-visible-when~='unreachable']),
[data-connection='codeMissing'] [data-visible-when]:not([data-visible-when~='codeMissing']),
[data-connection='codeWrong'] [data-visible-when]:not([data-visible-when~='codeWrong']),
[data-connection='codeExpired'] [data-visible-when]:not([data-visible-when~='codeExpired']),
[data-connection='blocked'] [data-visible-when]:not([data-visible-when~='blocked']) {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

html {
  background: var(--background);
}

body {
  max-width: 43rem;
  margin: 0 auto;
  padding: 32px 24px;
  color: var(--onSurface);
  font:
    1rem/1.4 'Instrument Sans',
    system-ui,
    sans-serif;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-bottom: 24px;
}

header img {
  border-radius: 10px;
}

h1 {
  margin-right: auto;
  font-size: 1.25rem;
  font-weight: 600;
}

button {
  border: 0;
  border-radius: 999px;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button:hover {
  opacity: 0.9;
}

button:active,
button:disabled {
  opacity: 0.7;
}

button.filled {
  min-height: 52px;
  padding: 0 38px;
  background: var(--primary);
  color: var(--onPrimary);
}

.icon {
  flex: none;
  width: 1em;
  height: 1em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.badge,
.tile {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
}

.badge {
  gap: 5px;
  padding: 3px 8px;
  border-radius: 8px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.error {
  background: var(--errorContainer);
  color: var(--error);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

@media (max-width: 30rem) {
  body {
    padding: 16px;
  }

  header {
    margin-bottom: 16px;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
