/** Runs in the page. Finds elements that leave the screen sideways, and text that is clipped, truncated or broken. */
export function findOverflowViolations ({ elements, texts, describeElement, getAncestry, getBlock }) {
  const TOLERANCE = 1
  // A text rectangle includes the font's ascent and descent, which most glyphs leave empty.
  const EMPTY_LINE_FRACTION = 0.2
  const HORIZONTAL = { name: 'horizontally', start: 'left', end: 'right', overflow: 'overflowX', getInset: () => 0 }
  const VERTICAL = {
    name: 'vertically',
    start: 'top',
    end: 'bottom',
    overflow: 'overflowY',
    getInset: line => line.height * EMPTY_LINE_FRACTION
  }

  function getLineRectangles (node, startOffset = 0, endOffset = node.length) {
    const range = new Range()
    range.setStart(node, startOffset)
    range.setEnd(node, endOffset)
    return [...range.getClientRects()].filter(rectangle => rectangle.width > 0)
  }

  /** Returns each word's rectangles. Spaces are left out, because they hang past the end of a wrapped line. */
  function getWordRectangles (nodes) {
    return nodes.flatMap(node =>
      [...node.data.matchAll(/[^\s/–—-]+/g)].map(match =>
        getLineRectangles(node, match.index, match.index + match[0].length)
      )
    )
  }

  // A horizontal ScrollView scrolls on that axis only; scrolling on both axes indicates unintended overflow.
  function isScroller (style, axis) {
    return /auto|scroll/.test(style[axis.overflow]) && (axis === VERTICAL || style.overflowY === 'hidden')
  }

  function isOutsideScreen (element) {
    const { left, right, width } = element.getBoundingClientRect()
    if (width === 0 || (left > -TOLERANCE && right < innerWidth + TOLERANCE)) return false
    return !getAncestry(element.parentElement).some(ancestor => {
      const style = getComputedStyle(ancestor)
      return (
        isScroller(style, HORIZONTAL) ||
        (/hidden|clip/.test(style.overflowX) && !isScroller(style, VERTICAL) && ancestor.clientWidth < innerWidth)
      )
    })
  }

  /** Tests whether `lines` leave a box that clips them, or one in whose normal flow they lie. */
  function isOutsideContainer (element, lines, axis) {
    let isInFlow = !element.ownerSVGElement
    for (const ancestor of getAncestry(element)) {
      const style = getComputedStyle(ancestor)
      if (isScroller(style, axis)) return false
      // FlashList renders a sticky header outside its scroller, and translates it out of view.
      if (axis === VERTICAL && ancestor.dataset.testid === 'sticky-header') return false
      const bounds = ancestor.getBoundingClientRect()
      const isContainer = style[axis.overflow] !== 'visible' || (isInFlow && !/^(inline|contents)$/.test(style.display))
      const getExcess = line =>
        Math.max(bounds[axis.start] - line[axis.start], line[axis.end] - bounds[axis.end]) - axis.getInset(line)
      if (isContainer && lines.some(line => getExcess(line) > TOLERANCE)) return true
      isInFlow &&= !/absolute|fixed/.test(style.position) && style.transform === 'none'
    }
    return false
  }

  function findTextDefect ({ element, nodes, isTime, isAppString }) {
    const block = getBlock(element)
    const { textOverflow, webkitLineClamp } = getComputedStyle(block)
    const words = getWordRectangles(nodes)
    const bounds = block.getBoundingClientRect()
    const hasEllipsis = (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') &&
      words.flat().some(line => line.right > bounds.right + 0.1 || line.top + line.height / 2 > bounds.bottom)
    if (isTime || isAppString) {
      if (hasEllipsis || (element.matches('input') && element.scrollWidth > element.clientWidth)) return 'is truncated'
      if (words.some(lines => lines.at(-1)?.top > lines[0]?.top + TOLERANCE)) return 'breaks inside a word'
    }
    const axis = [HORIZONTAL, VERTICAL].find(axis =>
      isOutsideContainer(element, hasEllipsis ? [bounds] : words.flat(), axis)
    )
    return axis && `exceeds its container ${axis.name}`
  }

  const outsideElements = elements.filter(isOutsideScreen)
  return [
    ...outsideElements
      .filter(element => !outsideElements.includes(element.parentElement))
      .map(element => `horizontal-overflow: ${describeElement(element)} leaves the screen`),
    ...texts.filter(text => !text.isIcon).flatMap(text => {
      const defect = findTextDefect(text)
      return defect ? [`clipped-text: ${describeElement(text.element)} ${defect}`] : []
    })
  ]
}
