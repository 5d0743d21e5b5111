import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { classifyEruptionPhase } from '../../src/services/observatory/classifyEruptionPhase';
import type { EruptionPhase } from '../../src/types/observatory';

const rowSchema = z.object({ synopsis: z.string() });

function parseSynopsis(line: string, lineNumber: number): string {
  try {
    return rowSchema.parse(JSON.parse(line)).synopsis;
  } catch {
    throw new Error(`Line ${lineNumber} is not a JSON object with a string "synopsis"`);
  }
}

export async function inspectNotices([filePath]: string[]): Promise<{ phases: EruptionPhase[] }> {
  const lines = new TextDecoder().decode(await readFile(filePath)).split('\n');
  const synopses = lines.flatMap((line, lineIndex) =>
    line.trim() === '' ? [] : [parseSynopsis(line, lineIndex + 1)],
  );
  return { phases: synopses.map((synopsis) => classifyEruptionPhase(synopsis).phase) };
}
