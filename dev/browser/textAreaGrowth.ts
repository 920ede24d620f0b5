/** On a phone a multiline field grows with its text. A browser's has two rows by default. */
export function enableTextAreaGrowth(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule('textarea { field-sizing: content }');
  document.adoptedStyleSheets.push(styleSheet);
}
