import QRCode from 'qrcode';

/** A link as a QR code, in a `data:` URL that a page or the app's `QrCode` shows at any size. */
export async function qrCodeOf(url: string): Promise<string> {
  const svg = await QRCode.toString(url, { type: 'svg', width: 1024 });
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}
