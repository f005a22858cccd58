import { ERROR_STATUSES } from '@beepmark/protocol'
import { HttpResponse } from 'msw'

export const MOCK_API_URL = 'http://api.invalid'

export function createErrorResponse (code) {
  return HttpResponse.json({ code, message: `The mock server answered ${code}` }, { status: ERROR_STATUSES[code] })
}

export const createEmptyResponse = () => new HttpResponse(null, { status: 204 })
