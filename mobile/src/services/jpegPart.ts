/** What `FormData.append` takes for the JPEG at this URI. React Native reads the file outside JavaScript. */
export async function jpegPart(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
