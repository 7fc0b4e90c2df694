import { startTransition, useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** Returns the form's parsed values, or null while they are invalid, for a live preview. */
export function useParsedValues<Values extends FieldValues, Output>(
  { getValues, subscribe }: UseFormReturn<Values, unknown, Output>,
  schema: z.ZodType<Output>,
): Output | null {
  const [output, setOutput] = useState(() => schema.safeParse(getValues()).data ?? null);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // A transition keeps typing and dragging ahead of the preview's recalculation.
        callback: ({ values }) =>
          startTransition(() => setOutput(schema.safeParse(values).data ?? null)),
      }),
    [subscribe, schema],
  );
  return output;
}
