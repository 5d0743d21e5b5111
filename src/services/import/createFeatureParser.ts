import { getMember, parseText } from '../quakes/featureProperties';
import { ImportError } from './ImportError';
import { scanJson } from './scanJson';

/** Bounds the text that each chunk rescans, which keeps the total time linear. */
const MAX_PENDING_LENGTH = 1_000_000;
const MAX_GUESSED_BRACE_COUNT = 16;

/** Parses a GeoJSON FeatureCollection in batches. Each method returns the features it completed. */
interface FeatureParser {
  parseChunk(text: string): unknown[];
  /** Parses the remainder and validates the document around the features. */
  parseEnd(): unknown[];
}

function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns the index after the `[` of the top-level `features` member, or -1 if it is yet to come. */
function findFeaturesStart(text: string): number {
  if (/^\s*\[/.test(text)) throw new ImportError('notFeatureCollection');
  if (/^\s*[^\s{]/.test(text)) throw new ImportError('invalidJson');
  let startIndex = -1;
  let previousToken = '';
  scanJson(text, (token, endIndex, depth) => {
    if (depth === 0) throw new ImportError('notFeatureCollection');
    if (token === '[' && depth === 2 && previousToken.toLowerCase() === '"features"') {
      startIndex = endIndex;
      return 'stop';
    }
    previousToken = token;
    return 'continue';
  });
  return startIndex;
}

/** Returns the index of the comma in the last `},{` of `text`, or -1. It can be inside a feature. */
function guessLastSeparator(text: string): number {
  const separatorPattern = /\}\s*,\s*\{/y;
  let braceIndex = text.length;
  for (let braceCount = 0; braceCount < MAX_GUESSED_BRACE_COUNT; braceCount++) {
    braceIndex = text.lastIndexOf('}', braceIndex - 1);
    if (braceIndex < 0) break;
    separatorPattern.lastIndex = braceIndex;
    if (separatorPattern.test(text)) return text.indexOf(',', braceIndex);
  }
  return -1;
}

/** Returns the index of the last comma between two features, or -1. `text` starts at a feature. */
function findLastSeparator(text: string): number {
  let separatorIndex = -1;
  scanJson(text, (token, endIndex, depth) => {
    if (token === ',' && depth === 0) separatorIndex = endIndex - 1;
    return depth < 0 ? 'stop' : 'continue';
  });
  return separatorIndex;
}

export function createFeatureParser(): FeatureParser {
  /** The text through the `[` of `features`; empty until that is found. */
  let header = '';
  let pendingText = '';

  /** Consumes the features before `separatorIndex`. Returns null if they are not valid JSON. */
  function takeFeatures(separatorIndex: number): unknown[] | null {
    const features = parseJsonOrNull(`[${pendingText.slice(0, separatorIndex)}]`);
    if (!Array.isArray(features)) return null;
    pendingText = pendingText.slice(separatorIndex + 1);
    return features;
  }

  function takeCompleteFeatures(): unknown[] {
    // The text before a guess parses only if the guess is a true separator.
    const guessedIndex = guessLastSeparator(pendingText);
    const guessedFeatures = guessedIndex < 0 ? null : takeFeatures(guessedIndex);
    if (guessedFeatures) return guessedFeatures;

    const separatorIndex = findLastSeparator(pendingText);
    const features = separatorIndex < 0 ? [] : takeFeatures(separatorIndex);
    if (!features) throw new ImportError('invalidJson');
    return features;
  }

  return {
    parseChunk(text) {
      if (pendingText.length > MAX_PENDING_LENGTH) throw new ImportError('valueTooLarge');
      pendingText += text;
      if (header === '') {
        const startIndex = findFeaturesStart(pendingText);
        if (startIndex < 0) return [];
        header = pendingText.slice(0, startIndex);
        pendingText = pendingText.slice(startIndex);
      }
      return takeCompleteFeatures();
    },

    parseEnd() {
      const text = header + pendingText;
      if (text.trim() === '') throw new ImportError('emptyFile');
      const document = parseJsonOrNull(text);
      if (document === null) {
        throw new ImportError(scanJson(text) > 0 ? 'truncatedJson' : 'invalidJson');
      }
      const features = getMember(document, 'features');
      const type = parseText(getMember(document, 'type'));
      if (type.toLowerCase() !== 'featurecollection' || !Array.isArray(features)) {
        throw new ImportError('notFeatureCollection');
      }
      return features;
    },
  };
}
