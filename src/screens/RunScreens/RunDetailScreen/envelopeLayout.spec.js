import { layOutEnvelope } from './envelopeLayout.js'

const WIDTH = 300
const BIN_MS = 10

function layOutShots (timesMs) {
  const levels = Array.from({ length: 1500 }, (_, index) => timesMs.includes(index * BIN_MS) ? 255 : 0)
  return layOutEnvelope({
    envelope: { binMs: BIN_MS, levels },
    shots: timesMs.map(timeMs => ({ timeMs })),
    candidates: [],
    width: WIDTH
  })
}

it('aligns each marker with the bar of its shot, and omits the trailing silence', () => {
  const { bars, shotMarkers } = layOutShots([1200, 1500, 2400])
  const peakBars = bars.filter(bar => bar.size === 1)
  expect(peakBars).toHaveLength(3)
  peakBars.forEach((bar, index) => expect(Math.abs(bar.x - shotMarkers[index].x)).toBeLessThan(3))
  expect(shotMarkers[2].x).toBeGreaterThan(WIDTH * 0.8)
})

it('omits a label that would overlap the previous one', () => {
  expect(layOutShots([1200, 1350, 9000]).shotMarkers.map(marker => marker.isLabelled)).toEqual([true, false, true])
})
