/** About 240 dpi across the text width of an A4 page. */
const MAX_SIDE_PIXELS = 1600;
const MIN_URL_LENGTH = 400_000;
const JPEG_QUALITY = 0.8;

/** Re-encodes a large, loaded raster picture. Android cannot print HTML of more than 15 MiB. */
export function downscalePicture(image: HTMLImageElement): void {
  const { src, naturalWidth, naturalHeight } = image;
  if (src.length < MIN_URL_LENGTH || src.startsWith('data:image/svg')) return;
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(naturalWidth, naturalHeight));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(naturalWidth * scale);
  canvas.height = Math.ceil(naturalHeight * scale);
  const context = canvas.getContext('2d');
  if (!context) return;

  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const downscaledUrl = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  if (downscaledUrl.length < src.length) image.src = downscaledUrl;
}
