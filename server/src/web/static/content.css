/* Documents and forms. */
.content {
  display: grid;
  gap: 12px;
  max-width: 720px;
  margin: 0 auto;
  padding: clamp(16px, 5vw, 48px) 6px 48px;
}

.content > header {
  display: grid;
  gap: 10px;
  margin-bottom: 16px;
}

.content h1 {
  font-size: clamp(30px, 6vw, 48px);
  line-height: 1.15;
}

.summary {
  font-size: clamp(17px, 2.4vw, 21px);
  text-wrap: pretty;
}

.note {
  color: var(--secondary-text);
  font-size: 14px;
}

.card {
  display: grid;
  gap: 10px;
  padding: clamp(18px, 3.5vw, 28px);
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.card h2 {
  font-size: 19px;
  line-height: 1.3;
}

.card p + h2 {
  margin-top: 12px;
}

.card h2 ~ p {
  color: #cfcfd1;
  line-height: 1.65;
}

/* Breaking only between phrases leaves the lines of a narrow card half empty. */
.card :is(p, li):lang(ja) {
  word-break: normal;
}

.card p a {
  color: var(--accent);
}

.form {
  gap: 22px;
}

.field {
  display: grid;
  gap: 8px;
  min-width: 0;
  padding: 0;
  border: 0;
}

.field-label {
  padding: 0;
  font-weight: 700;
}

legend.field-label {
  margin-bottom: 8px;
}

.input,
.choice {
  width: 100%;
  min-height: 54px;
  padding: 14px 16px;
  border: 1.5px solid #6b6b6e;
  border-radius: 14px;
  background: var(--background);
  color: inherit;
  font: inherit;
}

textarea.input {
  resize: vertical;
}

.input[aria-invalid='true'] {
  border-color: var(--danger);
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  border-color: var(--border);
  cursor: pointer;
}

.choice input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

.choice:has(:checked) {
  border-color: var(--primary);
  background: #00a6fb1a;
}

.error {
  color: var(--danger);
  font-size: 15px;
}

.button-danger {
  margin-top: 12px;
  background: var(--danger);
}

.stamp {
  display: grid;
  place-items: center;
  width: 104px;
  height: 104px;
  margin-bottom: 28px;
  border-radius: 8px;
  background: #fffdf6;
  box-shadow: 10px 10px 0 var(--primary);
  color: var(--background);
  font-size: 56px;
  font-weight: 700;
  rotate: -6deg;
}
