import { atom, useAtom } from 'jotai';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { createZodResolver } from '../../hooks/createZodResolver';
import {
  createLineFormSchema,
  createLineFormValues,
  type LineFields,
  type LineFormValues,
} from '../../services/section/lineForm';
import type { CrossSectionLine } from '../../types/section';

const draftAtom = atom<{ line: CrossSectionLine; values: LineFormValues } | null>(null);

/** Returns the form of `line`. Typed text is restored if the form reopens for the same line. */
export function useLineForm(
  line: CrossSectionLine,
  otherLines: CrossSectionLine[],
): UseFormReturn<LineFormValues, unknown, LineFields> {
  const [draft, setDraft] = useAtom(draftAtom);
  const form = useForm({
    defaultValues: draft?.line === line ? draft.values : createLineFormValues(line),
    resolver: createZodResolver(createLineFormSchema(otherLines)),
  });
  const { getValues } = form;
  useEffect(() => () => setDraft({ line, values: getValues() }), [line, getValues, setDraft]);
  return form;
}
