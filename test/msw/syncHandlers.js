import { randomUUID } from 'node:crypto'

import { INITIAL_SINCE, PHOTO_CONTENT_TYPE, pullQuerySchema, pushRequestSchema } from '@beepmark/protocol'
import { HttpResponse, http } from 'msw'

import { MOCK_API_URL, createEmptyResponse, createErrorResponse } from './responses.js'

function findPhoto (account, photoId) {
  const photo = account.getRecord(photoId)
  return photo && !photo.deleted ? photo : null
}

/** The handlers of the sync and photo routes. Each PUT's bytes go into the map `photoBytesById`. */
export function createSyncHandlers ({ requireDevice, getSyncEpoch, photoBytesById }) {
  const uploadsByToken = new Map()

  return [
    http.post(`${MOCK_API_URL}/sync/push`, requireDevice(async ({ request, account }) => {
      const { data: items } = pushRequestSchema.safeParse(await request.json())
      return items ? HttpResponse.json(account.pushItems(items)) : createErrorResponse('invalid_request')
    })),

    http.get(`${MOCK_API_URL}/sync/pull`, requireDevice(({ request, account }) => {
      const query = Object.fromEntries(new URL(request.url).searchParams)
      const { since = INITIAL_SINCE, limit } = pullQuerySchema.parse(query)
      return HttpResponse.json({ ...account.readPage(since, limit), syncEpoch: getSyncEpoch() })
    })),

    http.post(`${MOCK_API_URL}/photos/upload-url`, requireDevice(async ({ request, account }) => {
      const { photoId } = await request.json()
      if (!findPhoto(account, photoId)) return createErrorResponse('not_found')
      const token = randomUUID()
      const remoteKey = `${account.user.id}/${photoId}.jpg`
      uploadsByToken.set(token, { account, photoId, remoteKey })
      return HttpResponse.json({ remoteKey, uploadUrl: `${MOCK_API_URL}/uploads?token=${token}` })
    })),

    http.put(`${MOCK_API_URL}/uploads`, async ({ request }) => {
      const upload = uploadsByToken.get(new URL(request.url).searchParams.get('token'))
      if (!upload) return createErrorResponse('upload_url_invalid')
      const bytes = Buffer.from(await request.arrayBuffer())
      if (bytes.toString('hex', 0, 3) !== 'ffd8ff') return createErrorResponse('invalid_photo')
      const photo = findPhoto(upload.account, upload.photoId)
      if (!photo) return createErrorResponse('not_found')
      photoBytesById.set(photo.id, bytes)
      upload.account.storeRecord('photo', { ...photo, remoteKey: upload.remoteKey })
      return createEmptyResponse()
    }),

    http.get(
      `${MOCK_API_URL}/photos/:id/content`,
      requireDevice(({ params, account }) =>
        findPhoto(account, params.id)?.remoteKey
          ? new HttpResponse(photoBytesById.get(params.id), { headers: { 'Content-Type': PHOTO_CONTENT_TYPE } })
          : createErrorResponse('not_found')
      )
    )
  ]
}
