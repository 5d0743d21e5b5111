import { useCallback } from 'react';
import { buildSection, type Section } from '../services/section/buildSection';
import type { Size } from '../types/geometry';
import type { CrossSectionLine } from '../types/section';
import { useLatestSlicedResult } from './useLatestSlicedResult';
import { useQuakeSelection } from './useQuakeSelection';

/** Returns the section of the filtered quakes, or null until the first one is built. */
export function useSection(line: CrossSectionLine, { width, height }: Size): Section | null {
  const { selection } = useQuakeSelection();
  return useLatestSlicedResult(
    useCallback(
      () => buildSection(selection, line, { width, height }),
      [selection, line, width, height],
    ),
  );
}
