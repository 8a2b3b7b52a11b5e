// The first type of each extension is its standard one; the others are what senders also report.
const MIME_TYPES_BY_EXTENSION = new Map([
  ['mp3', ['audio/mpeg', 'audio/mp3']],
  ['m4a', ['audio/mp4', 'audio/x-m4a', 'video/mp4']],
  ['m4b', ['audio/mp4', 'audio/x-m4b']],
  ['aac', ['audio/aac']],
  ['wav', ['audio/wav', 'audio/x-wav', 'audio/vnd.wave']],
  ['bwf', ['audio/wav']],
  ['aiff', ['audio/aiff', 'audio/x-aiff']],
  ['aif', ['audio/aiff']],
  ['aifc', ['audio/aiff']],
  ['caf', ['audio/x-caf']],
  ['flac', ['audio/flac', 'audio/x-flac']],
  ['ogg', ['audio/ogg', 'application/ogg']],
  ['oga', ['audio/ogg']],
  ['opus', ['audio/opus']],
  ['amr', ['audio/amr']],
  ['3gp', ['audio/3gpp']],
  ['3ga', ['audio/3gpp']],
  ['mka', ['audio/x-matroska']],
  ['weba', ['audio/webm']],
  ['ac3', ['audio/ac3']],
]);

export const AUDIO_EXTENSIONS = [...MIME_TYPES_BY_EXTENSION.keys()];

interface AudioFormat {
  extension: string;
  mimeType: string;
}

/** Names a stored file. It never refuses one: only decoding tells whether a file can be played. */
export function identifyAudioFormat(fileName: string, reportedType: string | null): AudioFormat {
  const formats = [...MIME_TYPES_BY_EXTENSION];
  const [extension = 'audio', mimeTypes = []] =
    formats.find(([candidate]) => fileName.toLowerCase().endsWith(`.${candidate}`)) ??
    formats.find(([, candidates]) => candidates.includes(reportedType?.toLowerCase() ?? '')) ??
    [];
  return { extension, mimeType: mimeTypes[0] ?? (reportedType || 'application/octet-stream') };
}
