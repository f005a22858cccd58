/** The key of the directory that holds all of a user's photos. The prefix spreads users over 256 directories. */
export function getUserKey (userId) {
  return `${userId.slice(0, 2)}/${userId}`
}

export function getPhotoKey (userId, photoId) {
  return `${getUserKey(userId)}/${photoId}.jpg`
}
