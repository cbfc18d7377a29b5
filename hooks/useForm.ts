import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormik } from 'formik';
import * as z from 'zod';
import { fieldProblems, type FieldProblem } from '@/contract/fields';
import { toFailure, type ApiFailure, type FailureCode } from './failure';

// The web app's content security policy forbids the `eval` that zod would try.
z.config({ jitless: true });

export interface FormOptions<Values, Parsed> {
  schema: z.ZodType<Parsed>;
  initial: Values;
  onSubmit: (parsed: Parsed) => unknown;
  /** Refusals that belong under a field. */
  blame?: Partial<Record<FailureCode, keyof NoInfer<Values>>>;
}

/** Ready to spread on any field. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  onSubmit?: () => void;
}

export interface Form<Values> {
  values: Values;
  field<Name extends keyof Values & string>(
    name: Name
  ): FieldBinding<Values[Name]>;
  set<Name extends keyof Values & string>(
    name: Name,
    value: Values[Name]
  ): void;
  submit: () => void;
  submitting: boolean;
  dirty: boolean;
  /** A field is marked as wrong. */
  refused: boolean;
  /** Why the last submission failed, unless a field already says so. */
  failure: ApiFailure | null;
}

type Problems = Partial<Record<string, FieldProblem>>;

export function useForm<Values extends object, Parsed>({
  schema,
  initial,
  onSubmit,
  blame,
}: FormOptions<Values, Parsed>): Form<Values> {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState<{
    sent: Values;
    failure: ApiFailure;
  }>();
  const formik = useFormik({
    initialValues: initial,
    validate: values => {
      const { error } = schema.safeParse(values);
      return error ? fieldProblems(error) : {};
    },
    onSubmit: async sent => {
      setAttempt(undefined);
      try {
        await onSubmit(schema.parse(sent));
      } catch (error) {
        setAttempt({ sent, failure: toFailure(error) });
      }
    },
  });
  const { values } = formik;
  const names = Object.keys(values) as (keyof Values & string)[];

  function serverErrorOf(name: keyof Values & string): string | undefined {
    if (!attempt) return undefined;
    const { code, fields } = attempt.failure;
    if (blame?.[code] === name) return t(`errors.${code}`);
    return fields?.[name] && t(`validation.${fields[name]}`);
  }

  function errorOf(name: keyof Values & string): string | undefined {
    if (formik.submitCount === 0) return undefined;
    const problem = (formik.errors as Problems)[name];
    if (problem) return t(`validation.${problem}`);
    return attempt?.sent[name] === values[name]
      ? serverErrorOf(name)
      : undefined;
  }

  function set(name: string, value: unknown): void {
    void formik.setFieldValue(name, value);
  }

  function submit(): void {
    if (!formik.isSubmitting) void formik.submitForm();
  }

  return {
    values,
    set,
    submit,
    field: name => ({
      value: values[name],
      onChange: value => set(name, value),
      error: errorOf(name),
      onSubmit: submit,
    }),
    submitting: formik.isSubmitting,
    dirty: formik.dirty,
    refused: formik.submitCount > 0 && (!formik.isValid || names.some(errorOf)),
    failure: attempt && !names.some(serverErrorOf) ? attempt.failure : null,
  };
}
