export const FOLDERS = {
  media: 'media',
  pages: 'pages',
  staging: 'staging',
  exports: 'exports',
  recovery: 'recovery',
  setAside: 'set-aside',
} as const;

export const baseName = (path: string) => path.slice(path.lastIndexOf('/') + 1);

export const extensionOf = (path: string) =>
  path.slice(path.lastIndexOf('.') + 1);

/** Named by content, so the same file is stored once and no typed name reaches a path. */
export const mediaPath = (sha256: string, extension: string) =>
  `${FOLDERS.media}/${sha256}.${extension}`;

/** The one-page PDFs that a script is drawn from. */
export const pagesFolder = (scriptPath: string) =>
  `${FOLDERS.pages}/${baseName(scriptPath)}`;

export const pagePath = (scriptPath: string, page: number) =>
  `${pagesFolder(scriptPath)}/${page}.pdf`;
