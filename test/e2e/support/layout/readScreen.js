/**
 * Runs in the page. Returns the elements, texts and controls of the frontmost screen or dialog, on and off the
 * viewport.
 */
export function readScreen (appStrings) {
  const CONTROL_ROLES = [
    'button',
    'link',
    'checkbox',
    'radio',
    'switch',
    'slider',
    'spinbutton',
    'tab',
    'menuitem',
    'option',
    'combobox'
  ]
  const FIELD_SELECTOR = 'input:not([type=checkbox], [type=radio], [type=range]), select, textarea'
  const CONTROL_SELECTOR =
    `button, a[href], input, select, textarea, [tabindex="0"], ${CONTROL_ROLES.map(role => `[role=${role}]`)}`
  const ICON_PATTERN = /\p{Private_Use}/gu
  // Select lays an almost transparent picker over its visible text.
  const MIN_VISIBLE_OPACITY = 0.02

  const dialog = [...document.querySelectorAll('[aria-modal=true]:not([inert] *)')].at(-1)

  const getAncestry = element => element ? [element, ...getAncestry(element.parentElement)] : []
  const getOpacity = element =>
    getAncestry(element).reduce((opacity, ancestor) => opacity * getComputedStyle(ancestor).opacity, 1)
  const removeIcons = text => text.replace(ICON_PATTERN, '').trim()

  function isExcluded (element) {
    if (dialog && !dialog.contains(element) && !element.contains(dialog)) return true
    // A small aria-hidden element is decoration, which is still on display.
    const isCoveredScreen = element.ariaHidden === 'true' && element.getBoundingClientRect().height > innerHeight * 0.75
    return isCoveredScreen || element.matches('[inert], option, [role=img][data-testid=share-card]')
  }

  function collectElements (element) {
    if (isExcluded(element)) return []
    const descendants = [...element.children].flatMap(collectElements)
    return element.checkVisibility({ opacityProperty: true, visibilityProperty: true })
      ? [element, ...descendants]
      : descendants
  }

  function readTexts (element) {
    if (element.matches(FIELD_SELECTOR)) {
      const content = element.selectedOptions?.[0]?.text ?? element.value
      const placeholder = element.placeholder && {
        element,
        content: element.placeholder,
        style: getComputedStyle(element, '::placeholder')
      }
      const value = {
        element,
        content,
        style: getComputedStyle(element),
        isTime: element.matches('[data-testid=time]')
      }
      return [value, placeholder].filter(Boolean).map(text => ({ ...text, nodes: [] }))
    }
    const nodes = [...element.childNodes].filter(node => node.nodeType === Node.TEXT_NODE)
    const content = nodes.map(node => node.data).join('').trim()
    if (!content) return []
    const isBareTime =
      /^\d+[.,]\d\d( ?s)?$/.test(getBlock(element).textContent.trim()) && !element.closest('svg, [data-testid=number]')
    return [{
      element,
      nodes,
      content,
      style: getComputedStyle(element),
      isIcon: removeIcons(content) === '',
      isTime:
        isBareTime ||
        Boolean(element.matches('[data-testid=time]') || (element.closest('[data-testid=time]') && /\d/.test(content))),
      isAppString: appStrings.includes(content)
    }]
  }

  /** Returns the element whose lines contain `element`. */
  function getBlock (element) {
    return getAncestry(element).find(ancestor => getComputedStyle(ancestor).display !== 'inline')
  }

  function describeElement (element) {
    const name = element.ariaLabel || removeIcons(element.textContent) || element.dataset.testid || ''
    return `${element.role ?? element.localName} "${name.slice(0, 40)}"`
  }

  const elements = collectElements(document.body)
  return {
    elements,
    texts: elements.flatMap(readTexts).filter(text => getOpacity(text.element) >= MIN_VISIBLE_OPACITY),
    controls: elements.filter(element => element.matches(CONTROL_SELECTOR) && !element.closest('[aria-hidden=true]')),
    primaryActions: elements.filter(element => element.matches('[data-testid=primary-action]')),
    describeElement,
    getAncestry,
    getBlock,
    getOpacity,
    removeIcons
  }
}
