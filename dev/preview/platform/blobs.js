export async function readBlob (uri) {
  return (await fetch(uri)).blob()
}
