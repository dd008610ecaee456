function requireElement(selector: string): HTMLElement {
  const element = document.querySelector<HTMLElement>(selector);
  if (!element) throw new Error(`Pell's page has no element matching selector=${selector}`);
  return element;
}

export const scrollElement = requireElement('#editor');
export const bodyField = requireElement('#content');
export const titleField = document.createElement('div');

export function labelField(field: HTMLElement, label: string, placeholder = label): void {
  field.setAttribute('role', 'textbox');
  field.setAttribute('aria-label', label);
  field.dataset.placeholder = placeholder;
}

/** Returns the title or the caption that contains `target`, if any. */
export function findPlainTextField(target: EventTarget | null): HTMLElement | null {
  return target instanceof Element ? target.closest('[contenteditable="plaintext-only"]') : null;
}
