/** Turns off what a browser adds to the app: a second focus ring, and images that can be dragged. */
export function disableBrowserDefaults() {
  const style = document.createElement('style');
  style.textContent = 'input:focus, textarea:focus { outline: none; }';
  document.head.append(style);
  document.addEventListener('dragstart', (event) => event.preventDefault());
}
