import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

const TYPING_DEBOUNCE_MS = 600;

interface FieldOptions {
  value: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

interface FieldErrorState {
  visibleError: string | undefined;
  handleChange: (text: string) => void;
  handleBlur: () => void;
}

/**
 * Reveals `error` once the field has a value, has been edited or has been left. A new error waits
 * for a pause in typing, so that the "1" of a slope of 130 is not reported.
 */
export function useFieldError({ value, error, onChange }: FieldOptions): FieldErrorState {
  const [isTouched, setIsTouched] = useState(false);
  const [isDeferred, setIsDeferred] = useState(false);
  const [scheduleReveal] = useState(() => debounce(() => setIsDeferred(false), TYPING_DEBOUNCE_MS));
  useEffect(() => scheduleReveal.cancel, [scheduleReveal]);

  const visibleError = (isTouched || value !== '') && !isDeferred ? error : undefined;

  function handleChange(text: string): void {
    setIsTouched(true);
    setIsDeferred(visibleError === undefined);
    scheduleReveal();
    onChange(text);
  }

  function handleBlur(): void {
    setIsTouched(true);
    scheduleReveal.flush();
  }

  return { visibleError, handleChange, handleBlur };
}
