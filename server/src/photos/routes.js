import {
  PHOTO_CONTENT_TYPE, photoParamsSchema, uploadQuerySchema, uploadUrlRequestSchema, uploadUrlResponseSchema
} from '@beepmark/protocol'
import { z } from 'zod'

import { ApiError } from '../http/errors.js'
import { NO_CONTENT_RESPONSE } from '../http/openApi.js'
import { readJpegChunks } from './jpegBody.js'
import { loadPhoto, openPhotoFile, savePhotoFile } from './photoFiles.js'
import { getPhotoKey } from './photoKeys.js'

const UPLOAD_TOKEN = { audience: 'upload', lifetime: '15 minutes' }

const jpegSchema = z.file().mime(PHOTO_CONTENT_TYPE)

export async function registerPhotoRoutes (server, { services }) {
  server.post('/photos/upload-url', {
    schema: {
      summary: "Get a signed URL for a photo's file",
      body: uploadUrlRequestSchema,
      response: { 200: uploadUrlResponseSchema }
    }
  }, async request => {
    const { userId } = request.device
    const { photoId, sessionId } = request.body
    const photo = await loadPhoto(services.database, { userId, photoId })
    if (photo.sessionId !== sessionId) throw new ApiError('not_found', 'The photo does not belong to sessionId.')

    const token = await services.signer.signToken(UPLOAD_TOKEN, { sub: userId, photoId })
    const baseUrl = services.publicUrl ?? server.listeningOrigin
    return { remoteKey: getPhotoKey(userId, photoId), uploadUrl: `${baseUrl}/photos/${photoId}/content?token=${token}` }
  })

  server.get('/photos/:id/content', {
    schema: { summary: 'Download a photo\'s file', params: photoParamsSchema },
    config: { documentedSchema: { response: { 200: { content: { [PHOTO_CONTENT_TYPE]: { schema: jpegSchema } } } } } }
  }, async (request, reply) => {
    const { stream, byteCount } = await openPhotoFile(services, {
      userId: request.device.userId,
      photoId: request.params.id
    })
    return reply.type(PHOTO_CONTENT_TYPE).header('content-length', byteCount).send(stream)
  })

  await server.register(registerUploadRoute, { services })
}

// A plugin of its own, because content type parsers apply per plugin.
async function registerUploadRoute (server, { services }) {
  server.removeAllContentTypeParsers()
  // Leaves the body unread, for the handler to stream to disk. The JPEG signature decides, not the Content-Type.
  server.addContentTypeParser('*', async () => {})

  server.put('/photos/:id/content', {
    schema: {
      summary: 'Upload a photo\'s file to its signed URL',
      params: photoParamsSchema,
      querystring: uploadQuerySchema,
      response: NO_CONTENT_RESPONSE
    },
    config: { isPublic: true, documentedSchema: { consumes: [PHOTO_CONTENT_TYPE], body: jpegSchema } }
  }, async (request, reply) => {
    const claims = await services.signer.verifyToken(UPLOAD_TOKEN, request.query.token)
    if (claims?.photoId !== request.params.id) {
      throw new ApiError('upload_url_invalid', 'The upload URL is invalid or expired.')
    }

    await savePhotoFile(services, { userId: claims.sub, photoId: claims.photoId }, readJpegChunks(request.raw))
    return reply.code(204).send()
  })
}
