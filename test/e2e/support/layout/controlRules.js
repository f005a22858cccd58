/** Runs in the page. Checks the size and name of each control, and the position of the primary action. */
export function findControlViolations ({ controls, primaryActions, describeElement, removeIcons }) {
  const MIN_TARGET_SIZE = 64
  const violations = []

  function getNameFromContent (node) {
    if (node.nodeType === Node.TEXT_NODE) return node.data
    if (node.ariaHidden === 'true') return ''
    return node.ariaLabel || node.alt || [...node.childNodes].map(getNameFromContent).join('')
  }

  function hasAccessibleName (control) {
    const labels = [...control.ariaLabelledByElements ?? [], ...control.labels ?? []]
    // The content of these controls is their value.
    const isNamedByContent = !control.matches(
      'input, select, textarea, [role=slider], [role=spinbutton], [role=combobox]'
    )
    const names = [
      control.ariaLabel,
      ...labels.map(label => label.textContent),
      isNamedByContent && getNameFromContent(control)
    ]
    return names.some(name => name && removeIcons(name))
  }

  for (const control of controls) {
    const bounds = control.getBoundingClientRect()
    const size = [bounds.width, bounds.height].map(Math.round)
    if (Math.min(...size) < MIN_TARGET_SIZE) {
      violations.push(`tap-target: ${describeElement(control)} is ${size.join('×')} pt`)
    }
    if (!hasAccessibleName(control)) {
      violations.push(`accessible-name: ${describeElement(control)} of ${size.join('×')} pt has no name`)
    }
  }

  for (const action of primaryActions) {
    const { top, bottom } = action.getBoundingClientRect()
    if (top < Math.floor(innerHeight * 2 / 3) || Math.floor(bottom) > innerHeight) {
      violations.push(
        `primary-action: ${describeElement(action)} spans y ${Math.round(top)}–${Math.round(bottom)}, ` +
        'outside the bottom third'
      )
    }
  }
  return violations
}
