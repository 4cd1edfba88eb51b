:root {
  color-scheme: dark;
  --background: #0d0d0d;
  --primary: #00a6fb;
  --accent: #05f4b7;
  --secondary-text: #a9a9aa;
  --surface: #19191b;
  --border: #ffffff1f;
  --danger: #ff7a7a;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100vh;
  padding: 0 10px;
  background: radial-gradient(70% 520px at 50% 0, var(--glow, #00a6fb38), transparent) no-repeat
    var(--background);
  color: #fff;
  font:
    16px/1.5 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

:lang(ko) {
  word-break: keep-all;
}

:lang(ja) {
  line-break: strict;
  word-break: auto-phrase;
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  max-width: 1040px;
  min-height: clamp(68px, 9vw, 96px);
  margin: 0 auto;
  padding: 0 6px;
}

.brand {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  font-size: 20px;
  font-weight: 700;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 54px;
  padding: 8px 28px;
  border: 0;
  border-radius: 999px;
  background: var(--primary);
  color: var(--background);
  cursor: pointer;
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button:hover {
  filter: brightness(1.12);
}

.button:active {
  scale: 0.96;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 3px;
}

.button-small {
  min-height: 44px;
  padding: 4px 16px;
  background: #05f4b71f;
  color: var(--accent);
  font-size: 14px;
}

.button-outlined {
  border: 1.5px solid #ffffff40;
  background: none;
  color: #fff;
}

.message {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 620px;
  margin: 0 auto;
  padding: clamp(44px, 7vw, 80px) 12px 56px;
  text-align: center;
  text-wrap: balance;
}

.message-centered {
  align-content: center;
  min-height: 72vh;
}

.message :is(h1, h2) {
  font-size: clamp(26px, 4vw, 36px);
  line-height: 1.2;
}

.message p {
  color: var(--secondary-text);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 12px;
  width: 100%;
  margin: 16px 0 4px;
}

.actions .button {
  flex: 1 1 260px;
  max-width: 360px;
}

.text-link {
  justify-self: center;
  padding: 10px;
  color: var(--accent);
}

.footer {
  max-width: 1040px;
  margin: 0 auto;
  padding: 16px 0 32px;
  border-top: 1px solid var(--border);
  font-size: 14px;
}

.footer nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

.footer a {
  padding: 12px;
  color: var(--secondary-text);
  text-decoration: none;
}

.footer a:is(:hover, [aria-current='true']) {
  color: #fff;
  text-decoration: underline;
}

.empty-page {
  display: grid;
  grid-template: 1fr 1fr / 1fr 1fr;
  gap: 8px;
  height: min(196px, 24vh);
  aspect-ratio: 3 / 4;
  margin-bottom: min(32px, 3vh);
  padding: 12px;
  border-radius: 8px;
  background: #fffdf6;
  box-shadow: 10px 10px 0 var(--primary);
  rotate: -6deg;
}

.empty-page i {
  border: 2px dashed #b9b2a0;
  background: #f3eedf;
}
