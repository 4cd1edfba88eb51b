/* The colors come from the stylesheet of the comic's palette. */
.comic {
  --gutter: clamp(10px, 1.4vw, 16px);
  display: grid;
  gap: var(--gutter);
  max-width: 520px;
  margin: 0 auto;
  padding: clamp(12px, 3.4vw, 40px);
  border-radius: 12px;
  background: var(--paper);
  box-shadow:
    0 0 0 1px #ffffff24,
    0 24px 80px #000;
  color: var(--text);
}

.comic img {
  display: block;
  width: 100%;
  height: auto;
}

.dedication {
  padding: 0.9em 1.2em;
  border-radius: 8px;
  background: var(--tint);
  font-size: clamp(16px, 2vw, 20px);
  text-align: center;
  text-wrap: balance;
  white-space: pre-line;
}

.panels {
  display: grid;
  grid-template-columns: repeat(var(--column-count, 1), minmax(0, 1fr));
  gap: var(--gutter);
}

.panels figure {
  position: relative;
  background: var(--tint);
}

.colophon {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 6px 16px;
}

.ai-label {
  padding: 3px 12px;
  border-radius: 999px;
  background: var(--tint);
  font-size: 13px;
}

.credits {
  font-size: clamp(14px, 1.8vw, 17px);
  font-weight: 700;
}

.download {
  display: grid;
  justify-items: center;
  gap: 10px;
  padding: 28px 0 32px;
  text-align: center;
}

.download .text-link {
  color: var(--secondary-text);
}

.download + .message {
  padding-top: 16px;
}

.screen-reader-only {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (min-width: 640px) {
  .comic {
    max-width: 1040px;
  }

  .panels {
    --column-count: 2;
  }

  .columns-3 {
    --column-count: 3;
  }
}

@media (min-width: 960px) {
  .columns-4 {
    --column-count: 4;
  }
}
