/** Matches a phone: disables the focus outline and image dragging, and balances headings. */
export function disableBrowserDefaults() {
  const style = document.createElement('style');
  style.textContent = `
    input:focus, textarea:focus { outline: none; }
    [role='heading'] { text-wrap-style: balance; }`;
  document.head.append(style);
  document.addEventListener('dragstart', (event) => event.preventDefault());
}
