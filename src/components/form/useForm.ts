import { isEqual } from 'es-toolkit/predicate';
import { produce, type Draft } from 'immer';
import { useRef, useState } from 'react';
import * as v from 'valibot';

import { DomainError } from '@/domain/errors/DomainError';
import { createValidationError } from '@/domain/parseInput';
import { useLocalization } from '@/i18n/useLocalization';

/** Returns the top-level field of an error's dot path. */
function getErrorField(error: DomainError): string {
  return String(error.parameters.field).replace(/\..*/, '');
}

/** Holds form values, validates them with the service's own schema, and keeps each error at its field. */
export function useForm<Values extends object, Output>(
  schema: v.GenericSchema<unknown, Output>,
  initialValues: Values,
) {
  const { formatError } = useLocalization();
  const isSubmittingRef = useRef(false);
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<DomainError[]>([]);

  function updateValues(recipe: (draft: Draft<Values>) => void) {
    setValues((currentValues) => produce(currentValues, recipe));
  }

  function getFieldProps<Field extends keyof Values>(field: Field) {
    const error = errors.find((candidate) => getErrorField(candidate) === field);
    return {
      value: values[field],
      error: error && formatError(error),
      onChange: (value: Values[Field]) => {
        updateValues((draft) => void Object.assign(draft, { [field]: value }));
        setErrors((currentErrors) => currentErrors.filter((candidate) => getErrorField(candidate) !== field));
      },
    };
  }

  /** Runs a save or delete action, which may leave the screen without the unsaved-changes prompt. */
  async function runSubmission(action: () => unknown): Promise<void> {
    isSubmittingRef.current = true;
    try {
      await action();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  /** Calls onValid with the parsed values. An error that names no field of this form is rethrown. */
  async function submitForm(onValid: (output: Output) => unknown): Promise<void> {
    const result = v.safeParse(schema, values);
    setErrors(result.issues?.map(createValidationError) ?? []);
    if (!result.success) return;
    try {
      await runSubmission(() => onValid(result.output));
    } catch (error) {
      if (!(error instanceof DomainError && getErrorField(error) in values)) throw error;
      setErrors([error]);
    }
  }

  return {
    values,
    errors,
    isDirty: !isEqual(values, initialValues),
    isSubmitting: () => isSubmittingRef.current,
    updateValues,
    getFieldProps,
    runSubmission,
    submitForm,
  };
}
