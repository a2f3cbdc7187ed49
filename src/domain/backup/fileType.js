const HEADER_LENGTH = 256;

const HEADER_PATTERNS = {
  zip: /^PK(\x03\x04|\x05\x06)/,
  // JPEG, PNG, GIF, WebP, HEIC and AVIF.
  image: /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF[^]{4}WEBP|[^]{4}ftyp(hei|mif1|avif))/,
  batch: /"format"\s*:\s*"canning-batch"/,
};

/** Returns 'zip', 'image', 'batch' or 'unknown'. Pickers report names and types unreliably. */
export function detectFileType(bytes) {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_LENGTH));
  const fileTypes = Object.keys(HEADER_PATTERNS);
  return fileTypes.find((fileType) => HEADER_PATTERNS[fileType].test(header)) ?? 'unknown';
}
