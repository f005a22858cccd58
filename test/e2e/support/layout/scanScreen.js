/**
 * Runs in the page. Applies `rules` once the layout is stable, and again to rows that a virtualized list mounts on
 * scrolling.
 */
export async function scanScreen (readScreen, rules) {
  const STABLE_FRAME_COUNT = 2
  const MAX_FRAME_COUNT = 60
  const MAX_SCROLL_STEP_COUNT = 4
  const violations = new Set()

  function getLayoutSignature ({ texts, controls, getOpacity }) {
    const elements = [...texts.map(text => text.element), ...controls]
    return JSON.stringify(elements.map(element => [element.getBoundingClientRect(), getOpacity(element)]))
  }

  async function waitForStableScreen () {
    let screen = readScreen()
    let signature = getLayoutSignature(screen)
    for (
      let frameCount = 0, stableCount = 0;
      frameCount < MAX_FRAME_COUNT && stableCount < STABLE_FRAME_COUNT;
      frameCount++
    ) {
      await new Promise(requestAnimationFrame)
      const previousSignature = signature
      screen = readScreen()
      signature = getLayoutSignature(screen)
      stableCount = signature === previousSignature ? stableCount + 1 : 0
    }
    return screen
  }

  function applyRules (screen) {
    for (const violation of rules.flatMap(findViolations => findViolations(screen))) violations.add(violation)
  }

  async function scanScroller (scroller) {
    const { scrollTop, scrollHeight, clientHeight, textContent } = scroller
    const scrollRange = scrollHeight - clientHeight
    const stepCount = Math.min(MAX_SCROLL_STEP_COUNT, Math.ceil(scrollRange / clientHeight))
    const offsets = Array.from({ length: stepCount + 1 }, (_, index) => scrollRange * index / stepCount)
      .sort((first, second) => Math.abs(second - scrollTop) - Math.abs(first - scrollTop))
    for (const offset of offsets.slice(0, -1)) {
      scroller.scrollTop = offset
      const screen = await waitForStableScreen()
      // Content that is the same at the farthest offset is not virtualized, so all of it has been checked.
      if (scroller.textContent === textContent) break
      applyRules({ ...screen, primaryActions: [] })
    }
    scroller.scrollTop = scrollTop
    if (scroller.textContent !== textContent) await waitForStableScreen()
  }

  const screen = await waitForStableScreen()
  if (screen.texts.length === 0) return ['empty-screen: no text is visible']
  applyRules(screen)
  for (const element of screen.elements) {
    if (/auto|scroll/.test(getComputedStyle(element).overflowY) && element.scrollHeight > element.clientHeight) {
      await scanScroller(element)
    }
  }
  return [...violations]
}
