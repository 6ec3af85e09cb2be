/** A data URL can be kept as text, and shown with no network. */
export async function asDataUrl(picture: Blob): Promise<string> {
  // A Wi-Fi login page answers anything with a 200.
  if (!picture.type.startsWith('image/')) throw new Error('Not a picture');
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(picture);
  });
}
