/** Runs in the page. Checks the WCAG contrast of each text and icon against the layers painted beneath it. */
export function findContrastViolations ({ elements, texts, describeElement, getAncestry, getOpacity }) {
  const MIN_TEXT_CONTRAST = 7
  const MIN_ICON_CONTRAST = 3
  const CANVAS_COLOR = [255, 255, 255]

  /** Returns `[red, green, blue, alpha]` of an SVG element's fill, or of `property` for any other element. */
  function getPaint (element, style, property) {
    const isShape = element instanceof SVGElement && element.localName !== 'svg'
    const color = isShape ? style.fill : style[property]
    const [red, green, blue, alpha = 1] = color.startsWith('rgb') ? color.match(/[\d.]+/g).map(Number) : [0, 0, 0, 0]
    return [red, green, blue, alpha && alpha * (isShape ? style.fillOpacity : 1) * getOpacity(element)]
  }

  const blendPaint = (backdrop, paint) =>
    backdrop.map((channel, index) => channel + (paint[index] - channel) * paint[3])
  const formatColor = color => `#${color.map(channel => Math.round(channel).toString(16).padStart(2, '0')).join('')}`
  const getScroller = element =>
    getAncestry(element).find(ancestor => /auto|scroll/.test(getComputedStyle(ancestor).overflow))

  function getLuminance (color) {
    const [red, green, blue] = color
      .map(channel => channel / 255)
      .map(value => value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue
  }

  /** A layer is beneath `element` if it is an ancestor, or precedes it, scrolls with it and covers its center. */
  function isBeneath (layer, element) {
    if (layer.contains(element)) return true
    if (layer.compareDocumentPosition(element) !== Node.DOCUMENT_POSITION_FOLLOWING) return false
    const { x, y, width, height } = element.getBoundingClientRect()
    const center = new DOMPoint(x + width / 2, y + height / 2)
    const { left, right, top, bottom } = layer.getBoundingClientRect()
    if (center.x < left || center.x > right || center.y < top || center.y > bottom) return false
    if (
      layer instanceof SVGGeometryElement &&
      !layer.isPointInFill(center.matrixTransform(layer.getScreenCTM().inverse()))
    ) {
      return false
    }
    return getScroller(layer) === getScroller(element)
  }

  const layers = elements
    .filter(element => !element.ownerSVGElement || element instanceof SVGGeometryElement)
    .map(element => ({ element, paint: getPaint(element, getComputedStyle(element), 'backgroundColor') }))
    .filter(({ paint }) => paint[3] > 0)

  return texts.flatMap(({ element, style, isIcon }) => {
    const background = layers
      .filter(layer => isBeneath(layer.element, element))
      .map(layer => layer.paint)
      .reduce(blendPaint, CANVAS_COLOR)
    const foreground = blendPaint(background, getPaint(element, style, 'color'))
    const luminances = [foreground, background].map(color => getLuminance(color) + 0.05)
    const ratio = Math.max(...luminances) / Math.min(...luminances)
    if (ratio >= (isIcon ? MIN_ICON_CONTRAST : MIN_TEXT_CONTRAST)) return []
    const description = isIcon ? `icon in ${describeElement(element.parentElement)}` : describeElement(element)
    return [
      `contrast: ${description} is ${formatColor(foreground)} on ${formatColor(background)}, ${ratio.toFixed(2)}:1`
    ]
  })
}
