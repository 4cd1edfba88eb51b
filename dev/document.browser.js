/** Makes a browser act as a phone does: no second focus ring, no dragged images, balanced headings. */
export function disableBrowserDefaults() {
  const style = document.createElement('style');
  style.textContent = `
    input:focus, textarea:focus { outline: none; }
    [role='heading'] { text-wrap-style: balance; }`;
  document.head.append(style);
  document.addEventListener('dragstart', (event) => event.preventDefault());
}
