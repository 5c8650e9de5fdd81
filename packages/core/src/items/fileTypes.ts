import type { Item } from './item';

export type Filter = 'notes' | 'pdfs' | 'code' | 'other';
export type Tint = 'markdown' | 'text' | 'latex' | 'pdf' | 'code' | 'other';
export type Emblem =
  Tint | 'table' | 'book' | 'document' | 'picture' | 'audio' | 'video' | 'archive';
export type PreviewFormat = 'markdown' | 'latex' | 'table' | 'notebook' | 'html' | 'svg';
/** A packed document that is read in the preview alone. Each names a part of the pages. */
export type BookFormat = 'epub' | 'docx';
export type ReaderName = 'pdf' | 'notebook' | BookFormat;

/** With `live`, the preview follows typing in the Editor. With `previewFirst`, the Viewer starts on it. */
export type Offer = 'live' | 'previewFirst' | 'outline' | 'exportPdf';

export interface FileType {
  readonly label: string;
  readonly mimeType: string;
  readonly emblem: Emblem;
  readonly tint: Tint;
  readonly filter: Filter;
  /** Names the colouring of a textual type. Binary types have none. */
  readonly language?: string;
  readonly preview?: PreviewFormat;
  readonly book?: BookFormat;
  /** What gets its text out for search, when the file itself is not that text. */
  readonly reader?: ReaderName;
  readonly offers?: readonly Offer[];
}

function prose(label: string, mimeType: string, kind: 'markdown' | 'text' | 'latex'): FileType {
  const type = {
    label,
    mimeType,
    emblem: kind,
    tint: kind,
    filter: 'notes',
    language: kind,
  } as const;
  if (kind === 'text') return type;
  return { ...type, preview: kind, offers: ['live', 'previewFirst', 'outline', 'exportPdf'] };
}

function code(label: string, language: string, mimeType = 'text/plain'): FileType {
  return { label, mimeType, emblem: 'code', tint: 'code', filter: 'code', language };
}

function binary(label: string, mimeType: string, emblem: Emblem): FileType {
  return { label, mimeType, emblem, tint: 'other', filter: 'other' };
}

function table(label: string, mimeType: string): FileType {
  return { ...code(label, 'plain', mimeType), emblem: 'table', preview: 'table' };
}

function book(format: BookFormat, type: FileType): FileType {
  return { ...type, book: format, reader: format, offers: ['outline'] };
}

const OFFICE = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

/** Keys are extensions, or the whole name of a file that has none. */
const TABLE: Record<string, FileType> = {
  'md markdown mdown mkd mdx rmd qmd': prose('Markdown', 'text/markdown', 'markdown'),
  'txt text': prose('Text', 'text/plain', 'text'),
  'tex latex ltx': prose('LaTeX', 'text/x-tex', 'latex'),

  pdf: { ...binary('PDF', 'application/pdf', 'pdf'), tint: 'pdf', filter: 'pdfs', reader: 'pdf' },

  csv: table('CSV', 'text/csv'),
  tsv: table('TSV', 'text/tab-separated-values'),
  ipynb: {
    ...code('Notebook', 'json', 'application/x-ipynb+json'),
    preview: 'notebook',
    reader: 'notebook',
    offers: ['previewFirst', 'outline', 'exportPdf'],
  },
  svg: {
    ...code('SVG', 'xml', 'image/svg+xml'),
    emblem: 'picture',
    preview: 'svg',
    offers: ['previewFirst'],
  },
  'html htm xhtml': { ...code('HTML', 'html', 'text/html'), preview: 'html', offers: ['outline'] },

  'c h': code('C', 'c'),
  'cpp cc cxx hpp hh hxx ino': code('C++', 'cpp'),
  cs: code('C#', 'csharp'),
  cmake: code('CMake', 'cmake'),
  css: code('CSS', 'css', 'text/css'),
  'scss less': code('Style sheet', 'scss'),
  dart: code('Dart', 'dart'),
  'diff patch': code('Patch', 'diff'),
  dockerfile: code('Dockerfile', 'dockerfile'),
  go: code('Go', 'go'),
  'groovy gradle': code('Groovy', 'groovy'),
  hs: code('Haskell', 'haskell'),
  'ini cfg conf properties env .env .editorconfig .gitconfig .npmrc': code('Config', 'ini'),
  java: code('Java', 'java'),
  'js mjs cjs jsx': code('JavaScript', 'javascript', 'text/javascript'),
  'json jsonc json5 jsonl ndjson geojson': code('JSON', 'json', 'application/json'),
  jl: code('Julia', 'julia'),
  'kt kts': code('Kotlin', 'kotlin'),
  log: code('Log', 'plain'),
  lua: code('Lua', 'lua'),
  'makefile mk': code('Makefile', 'shell'),
  'pl pm': code('Perl', 'perl'),
  php: code('PHP', 'php'),
  ps1: code('PowerShell', 'powershell'),
  proto: code('Protocol Buffers', 'protobuf'),
  'py pyi pyw': code('Python', 'python'),
  r: code('R', 'r'),
  'rb gemfile rakefile podfile': code('Ruby', 'ruby'),
  rs: code('Rust', 'rust'),
  scala: code('Scala', 'scala'),
  'sh bash zsh .bashrc .zshrc .profile': code('Shell', 'shell'),
  sql: code('SQL', 'sql'),
  swift: code('Swift', 'swift'),
  'sty cls bib bbl': code('TeX source', 'tex'),
  toml: code('TOML', 'toml'),
  'ts tsx cts': code('TypeScript', 'typescript'),
  'vue svelte': code('Component', 'html'),
  'xml xsd xsl rss atom gpx opml': code('XML', 'xml', 'text/xml'),
  'yaml yml': code('YAML', 'yaml'),

  epub: book('epub', binary('EPUB', 'application/epub+zip', 'book')),
  'mobi azw3': binary('E-book', 'application/x-mobipocket-ebook', 'book'),
  docx: book('docx', binary('Word', `${OFFICE}.wordprocessingml.document`, 'document')),
  doc: binary('Word', 'application/msword', 'document'),
  rtf: binary('Rich text', 'application/rtf', 'document'),
  odt: binary('Document', `${OPEN_DOCUMENT}.text`, 'document'),
  xlsx: binary('Excel', `${OFFICE}.spreadsheetml.sheet`, 'table'),
  xls: binary('Excel', 'application/vnd.ms-excel', 'table'),
  ods: binary('Spreadsheet', `${OPEN_DOCUMENT}.spreadsheet`, 'table'),
  pptx: binary('PowerPoint', `${OFFICE}.presentationml.presentation`, 'document'),
  ppt: binary('PowerPoint', 'application/vnd.ms-powerpoint', 'document'),
  odp: binary('Slides', `${OPEN_DOCUMENT}.presentation`, 'document'),

  png: binary('PNG', 'image/png', 'picture'),
  'jpg jpeg': binary('JPEG', 'image/jpeg', 'picture'),
  gif: binary('GIF', 'image/gif', 'picture'),
  webp: binary('WebP', 'image/webp', 'picture'),
  bmp: binary('BMP', 'image/bmp', 'picture'),
  avif: binary('AVIF', 'image/avif', 'picture'),
  'heic heif': binary('HEIC', 'image/heic', 'picture'),
  'tif tiff': binary('TIFF', 'image/tiff', 'picture'),

  mp3: binary('MP3', 'audio/mpeg', 'audio'),
  m4a: binary('M4A', 'audio/mp4', 'audio'),
  wav: binary('WAV', 'audio/wav', 'audio'),
  flac: binary('FLAC', 'audio/flac', 'audio'),
  'ogg opus': binary('Ogg', 'audio/ogg', 'audio'),
  'mp4 m4v': binary('MP4', 'video/mp4', 'video'),
  mov: binary('QuickTime', 'video/quicktime', 'video'),
  mkv: binary('Matroska', 'video/x-matroska', 'video'),
  webm: binary('WebM', 'video/webm', 'video'),

  zip: binary('ZIP', 'application/zip', 'archive'),
  'gz tgz tar.gz': binary('Gzip', 'application/gzip', 'archive'),
  'bz2 tar.bz2': binary('Bzip2', 'application/x-bzip2', 'archive'),
  'xz tar.xz': binary('XZ', 'application/x-xz', 'archive'),
  tar: binary('Tar', 'application/x-tar', 'archive'),
  '7z': binary('7-Zip', 'application/x-7z-compressed', 'archive'),
  rar: binary('RAR', 'application/vnd.rar', 'archive'),
};

const UNKNOWN_TEXT = code('Text', 'plain');
const UNKNOWN_BINARY = binary('File', 'application/octet-stream', 'other');

const BY_KEY = new Map(
  Object.entries(TABLE).flatMap(([keys, type]) =>
    keys.split(' ').map((key) => [key, type] as const),
  ),
);

export function knownFileType({
  name,
  extension,
}: Pick<Item, 'name' | 'extension'>): FileType | undefined {
  return BY_KEY.get((extension || name).toLowerCase());
}

/** A rename can make a file look like a known type, but cannot turn text into binary or back. */
export function fileTypeOf(item: Pick<Item, 'name' | 'extension' | 'isTextual'>): FileType {
  const known = knownFileType(item);
  if (known && (known.language !== undefined) === item.isTextual) return known;
  return item.isTextual ? UNKNOWN_TEXT : UNKNOWN_BINARY;
}

export function offers(item: Parameters<typeof fileTypeOf>[0], offer: Offer): boolean {
  return fileTypeOf(item).offers?.includes(offer) ?? false;
}
