import { getMember, parseText } from '../quakes/featureProperties';
import { ImportError } from './ImportError';
import { scanJson, START_POSITION } from './scanJson';

/** Bounds the text that each chunk copies and reparses, which keeps the total time linear. */
const MAX_PENDING_LENGTH = 1_000_000;
const FEATURE_PREFIX_PATTERN = /^\s*\{\s*"\w+"/;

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

/**
 * Returns the index of the comma before the last object that opens like the first feature of `text`,
 * with the same whitespace and first key, or -1. That object can be inside a feature.
 */
function guessLastSeparator(text: string): number {
  const featurePrefix = FEATURE_PREFIX_PATTERN.exec(text)?.[0];
  return featurePrefix === undefined ? -1 : text.lastIndexOf(`,${featurePrefix}`);
}

export function createFeatureParser(): FeatureParser {
  /** The text through the `[` of `features`; empty until that is found. */
  let header = '';
  /** After the header, this starts at a feature. */
  let pendingText = '';
  let scanPosition = START_POSITION;

  function discardText(endIndex: number): void {
    pendingText = pendingText.slice(endIndex);
    scanPosition = START_POSITION;
  }

  /** Returns the index after the `[` of the top-level `features` member, or -1. */
  function findFeaturesStart(): number {
    if (/^\s*\[/.test(pendingText)) throw new ImportError('notFeatureCollection');
    if (/^\s*[^\s{]/.test(pendingText)) throw new ImportError('invalidJson');
    let startIndex = -1;
    let previousToken = '';
    scanPosition = scanJson(pendingText, scanPosition, (token, endIndex, depth) => {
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

  /** Returns the index of the last comma between two features, or -1. */
  function findLastSeparator(): number {
    let separatorIndex = -1;
    scanPosition = scanJson(pendingText, scanPosition, (token, endIndex, depth) => {
      if (token === ',' && depth === 0) separatorIndex = endIndex - 1;
      return depth < 0 ? 'stop' : 'continue';
    });
    return separatorIndex;
  }

  /** Consumes the features before `separatorIndex`. Returns null if they are not valid JSON. */
  function takeFeatures(separatorIndex: number): unknown[] | null {
    const features = parseJsonOrNull(`[${pendingText.slice(0, separatorIndex)}]`);
    if (!Array.isArray(features)) return null;
    discardText(separatorIndex + 1);
    return features;
  }

  function takeCompleteFeatures(): unknown[] {
    // The text before a guess parses only if the guess is a true separator.
    const guessedIndex = guessLastSeparator(pendingText);
    const guessedFeatures = guessedIndex < 0 ? null : takeFeatures(guessedIndex);
    if (guessedFeatures) return guessedFeatures;

    const separatorIndex = findLastSeparator();
    const features = separatorIndex < 0 ? [] : takeFeatures(separatorIndex);
    if (!features) throw new ImportError('invalidJson');
    return features;
  }

  return {
    parseChunk(text) {
      if (pendingText.length > MAX_PENDING_LENGTH) throw new ImportError('valueTooLarge');
      pendingText += text;
      if (header === '') {
        const startIndex = findFeaturesStart();
        if (startIndex < 0) return [];
        header = pendingText.slice(0, startIndex);
        discardText(startIndex);
      }
      return takeCompleteFeatures();
    },

    parseEnd() {
      const text = header + pendingText;
      if (text.trim() === '') throw new ImportError('emptyFile');
      const document = parseJsonOrNull(text);
      if (document === null) {
        const { depth } = scanJson(text, START_POSITION);
        throw new ImportError(depth > 0 ? 'truncatedJson' : 'invalidJson');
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
