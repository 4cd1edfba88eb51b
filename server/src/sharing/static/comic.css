.comic {
  max-width: 520px;
  margin: 0 auto;
  padding: clamp(12px, 3.4vw, 40px);
  border-radius: 12px;
  background: var(--paper);
  box-shadow: 0 24px 80px #000;
  color: var(--ink);
}

.masthead {
  position: relative;
  padding: 0.3em 0.1em;
  font-size: clamp(40px, 7.4vw, 84px);
}

.masthead-long {
  font-size: clamp(30px, 5.4vw, 58px);
}

.masthead::before {
  content: '';
  position: absolute;
  inset: 0;
  background:
    radial-gradient(circle, #4cc3ff 2.4px, transparent 3px) 0 0 / 12px 12px,
    radial-gradient(circle, #4cc3ff 2.4px, transparent 3px) 6px 6px / 12px 12px;
  mask-image: linear-gradient(to right, #000, transparent);
}

[dir='rtl'] .masthead::before {
  scale: -1 1;
}

.masthead h1 {
  position: relative;
  color: #ffd426;
  filter: drop-shadow(0.045em 0.045em 0 var(--ink));
  font:
    900 0.78em/1.3 system-ui,
    sans-serif;
  paint-order: stroke;
  text-wrap: balance;
  -webkit-text-stroke: 0.1em var(--ink);
}

.masthead h1.comic-font {
  font:
    400 1em/1.12 Bangers,
    system-ui,
    sans-serif;
  letter-spacing: 0.025em;
  text-transform: uppercase;
}

.names {
  margin-top: 10px;
  font-size: clamp(14px, 1.8vw, 17px);
  font-weight: 700;
  text-align: left;
}

[dir='rtl'] .names {
  text-align: right;
}

.panels {
  display: grid;
  grid-template-columns: repeat(var(--column-count, 1), minmax(0, 1fr));
  gap: 14px;
  margin-top: clamp(12px, 2vw, 20px);
  font:
    700 18px/1.35 system-ui,
    sans-serif;
}

.panels.comic-font {
  font-family: 'Comic Relief', system-ui, sans-serif;
  line-height: 1.25;
}

/* The captions of a row stretch to the tallest, which keeps the art aligned. */
.panels figure {
  display: grid;
  grid-template-rows: 1fr auto;
  gap: 3px;
  border: 3px solid var(--ink);
  background: var(--ink);
}

.panels figcaption {
  align-content: center;
  padding: 0.6em 0.75em;
  background: var(--caption);
  text-wrap: pretty;
}

.panels img {
  display: block;
  width: 100%;
  height: auto;
  background: #f3eedf;
  font-size: 14px;
}

@media (min-width: 640px) {
  .comic {
    max-width: 1040px;
  }

  .panels {
    --column-count: 2;
    font-size: clamp(17px, 2.2vw, 22px);
  }

  .columns-3 {
    --column-count: 3;
    font-size: clamp(15px, 1.8vw, 18px);
  }
}

@media (min-width: 960px) {
  .columns-4 {
    --column-count: 4;
    font-size: 16px;
  }
}
