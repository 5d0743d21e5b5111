/** Each pattern's replacement is an equivalent phrase that `parseObservations` recognizes. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/n['’]t\b/gi, ' not'],
  [/\b(?:once )?again /gi, ''],
  [/\b(?:reactivated|restarted)\b/gi, 'resumed'],
  // A negated end is a continuation.
  [
    /\b(?:ha(?:s|ve) not (?:yet )?|shows? no signs? of )(?:stopp|end|ceas|paus)(?:ed|ing)\b/gi,
    'continues',
  ],
  [/\bcontinues? (?:to )?(erupt|fountain)(?:ing)?\b/gi, 'is $1ing'],
  [/\b(?:began|begun|started|continued) to (erupt|fountain)\b/gi, 'began $1ing'],
  // What continues here is not eruptive activity.
  [/\bcontinues? to be\b/gi, 'is'],
  [/\bcontinues? to (?=glow|emit|degas|steam)/gi, ''],
  [/\bthe (?:\d+\w\w|second|third|\w+th) episode\b/gi, 'the new episode'],
  // Fountains of a few meters accompany overflows and are not a fountaining episode.
  [
    /\b(?:(?:low(?:-level)?|small|weak|minor|dome|spatter|precursory),? )+(?:lava )?fountain\w*/gi,
    'lava',
  ],
];

export function normalizeWording(sentence: string): string {
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    sentence,
  );
}
