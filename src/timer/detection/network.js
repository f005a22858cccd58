/**
 * Returns the log-odds that a network with one hidden layer of rectified linear units gives `inputs`. A network is
 * `{ hiddenUnits, outputUnit }`, and a unit is its weights followed by its bias.
 */
export function evaluateNetwork ({ hiddenUnits, outputUnit }, inputs) {
  return evaluateUnit(outputUnit, hiddenUnits.map(unit => Math.max(0, evaluateUnit(unit, inputs))))
}

function evaluateUnit (unit, inputs) {
  const { length } = inputs
  let sum = unit[length]
  for (let index = 0; index < length; index++) sum += unit[index] * inputs[index]
  return sum
}
