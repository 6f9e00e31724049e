/** Runs in the page. Returns the unnamed, duplicate, stateless, role-less or small controls under `root`. */
export function findControlFaults(root: HTMLElement): string[] {
  const MIN_TARGET_SIZE = 44;
  const STATE_ATTRIBUTES = {
    checkbox: 'aria-checked',
    radio: 'aria-checked',
    tab: 'aria-selected',
  };
  const faults = [];
  const seenNames = new Set();

  const controls = [
    ...root.querySelectorAll('a, button, input, textarea, [tabindex="0"]'),
  ].filter(
    element =>
      element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
  );
  for (const control of controls) {
    const role = control.getAttribute('role') ?? control.localName;
    const name = control.getAttribute('aria-label') ?? control.textContent;
    const description = `${role} "${name}"`;
    if (!name.trim()) {
      faults.push(`No name: ${description}`);
    }
    if (role === 'div' || role === 'span') {
      faults.push(`No role: ${description}`);
    }
    if (
      role in STATE_ATTRIBUTES &&
      !control.hasAttribute(STATE_ATTRIBUTES[role])
    ) {
      faults.push(`No state: ${description}`);
    }
    // WCAG exempts a link inside a sentence, which also gives it its context.
    if (getComputedStyle(control).display === 'inline') {
      continue;
    }
    if (seenNames.has(name)) {
      faults.push(`Duplicate name: ${description}`);
    }
    seenNames.add(name);
    // On a phone the back button is the platform's own.
    if (name.endsWith(', back')) {
      continue;
    }
    // A switch's whole row toggles it.
    const target =
      role === 'switch' ? control.closest('[tabindex="-1"]') : control;
    if (
      !target ||
      Math.min(target.offsetWidth, target.offsetHeight) < MIN_TARGET_SIZE
    ) {
      faults.push(`Smaller than ${MIN_TARGET_SIZE}: ${description}`);
    }
  }
  return faults;
}
