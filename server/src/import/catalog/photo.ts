export interface PhotoUrls {
  photo_url: string;
  photo_page_url: string | null;
}

/** Wikimedia serves thumbnails only at certain widths; this one fills a phone's screen. */
const PHOTO_WIDTH_PX = 960;

const COMMONS_FILE_PATTERNS = [
  /^https?:\/\/commons\.(?:m\.)?wikimedia\.org\/wiki\/(?:Special:FilePath\/|File:)([^/?#]+)/i,
  /^https?:\/\/(?:upload|thumb)\.wikimedia\.org\/wikipedia\/commons\/(?:thumb\/)?\w\/\w\w\/([^/?#]+)/i,
];

/** Returns the HTTPS URL of a photo: for a Commons file, its thumbnail and its credit page. */
export function createPhotoUrls(url: string, pageUrl: string | null): PhotoUrls {
  const { href } = new URL(url);
  const fileName = COMMONS_FILE_PATTERNS.map((pattern) => pattern.exec(href)?.[1])
    .find((name) => name)
    ?.replaceAll('%20', '_');
  if (!fileName) return { photo_url: href.replace(/^http:/, 'https:'), photo_page_url: pageUrl };
  return {
    photo_url: `https://commons.wikimedia.org/wiki/Special:FilePath/${fileName}?width=${PHOTO_WIDTH_PX}`,
    photo_page_url: `https://commons.wikimedia.org/wiki/File:${fileName}`,
  };
}
