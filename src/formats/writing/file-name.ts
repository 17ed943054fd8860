const LONGEST_STEM = 70;

/** Keeps letters of any script, and drops whatever a file system or a URI would act on. */
export function safeFileName(name: string, extension: string): string {
  const plain = name
    .replace(/[\u0000-\u001f\u007f<>:"/\\|?*#%^`{}[\]\u202a-\u202e\u2066-\u2069]+/g, ' ')
    .replace(/\s+/g, ' ');
  const stem = [...plain.replace(/^[\s.-]+/, '')]
    .slice(0, LONGEST_STEM)
    .join('')
    .replace(/[\s.]+$/, '');
  const isDevice = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i.test(stem);
  return `${isDevice ? '_' : ''}${stem || 'project'}.${extension}`;
}
