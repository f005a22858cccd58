import { Linking, NativeModules } from 'react-native'

import { contractCases } from '../../test/contracts/index.js'
import { audioDevice, httpServer } from '../../test/phone/nativeModules/index.js'
import { createNativePlatform } from './index.js'

describe('createNativePlatform', () => {
  it.each(contractCases)('$title', ({ run }) => run(createNativePlatform()))

  it('creates lowercase version 4 UUIDs, which the record schemas require', () => {
    expect(createNativePlatform().createId()).toMatch(
      /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/
    )
  })

  it('sends a Uint8Array body unchanged, as a photo upload needs', async () => {
    httpServer.handleRequest.mockResolvedValue({ status: 200, body: '{"isStored":true}' })
    const body = Uint8Array.of(0xFF, 0xD8, 0x00)

    const response = await createNativePlatform().fetch('https://api.beepmark.test/upload', { method: 'PUT', body })

    expect(httpServer.handleRequest).toHaveBeenCalledWith(expect.objectContaining({ method: 'PUT', body }))
    expect(await response.json()).toEqual({ isStored: true })
  })

  it('rejects microphone.open while the input is unavailable, and opens once it is available', async () => {
    const { microphone } = createNativePlatform()
    audioDevice.isInputAvailable = false
    await expect(microphone.open(() => {})).rejects.toThrow('input is unavailable')

    audioDevice.isInputAvailable = true
    await microphone.open(() => {})

    expect(audioDevice.streams).toMatchObject([{ isReleased: true }, { isCapturing: true }])
  })

  it('reads the number and clock formats from the device', () => {
    NativeModules.RNLocalize.getNumberFormatSettings.mockReturnValueOnce({
      decimalSeparator: ',',
      groupingSeparator: '.'
    })
    NativeModules.RNLocalize.uses24HourClock.mockReturnValueOnce(true)

    expect(createNativePlatform().locale).toEqual({ countryCode: 'US', decimalSeparator: ',', uses24HourClock: true })
  })

  it("opens the app's page in the system settings", async () => {
    await createNativePlatform().systemSettings.open()

    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })
})
