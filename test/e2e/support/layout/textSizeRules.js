/** Runs in the page. Checks the rendered size of each text and reported time. */
export function findTextSizeViolations ({ texts, describeElement, getAncestry }) {
  const MIN_TEXT_SIZE = 20
  const MIN_TIME_SIZE = 64

  function getScale (element) {
    const matrices = element instanceof SVGGraphicsElement
      ? [element.getScreenCTM()]
      : getAncestry(element).map(ancestor => new DOMMatrix(getComputedStyle(ancestor).transform))
    return matrices.reduce((scale, matrix) => scale * Math.hypot(matrix.c, matrix.d), 1)
  }

  return texts.filter(text => !text.isIcon).flatMap(({ element, style, isTime }) => {
    const size = Number((parseFloat(style.fontSize) * getScale(element)).toFixed(1))
    if (size >= (isTime ? MIN_TIME_SIZE : MIN_TEXT_SIZE)) return []
    return [`${isTime ? 'time-size' : 'text-size'}: ${describeElement(element)} is ${size} pt`]
  })
}
