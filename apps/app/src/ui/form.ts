import type { Failure } from '@telemed/client/result'
import { type FieldProblem, type FieldProblems, type InputSchema, validate } from '@telemed/contract/validate'
import { useEffect } from 'react'
import { type FieldErrors, type FieldValues, useForm as useHookForm } from 'react-hook-form'
import type { InferType } from 'yup'

export interface FieldBinding<Value> {
  value: Value
  onChange(value: Value): void
  problem: FieldProblem | undefined
  ref(control: { focus(): void } | null): void
}

export interface Form<Typed> {
  values: Typed
  /** The props of the control for one field. */
  field<Name extends keyof Typed & string>(name: Name): FieldBinding<Typed[Name]>
  focus(name: keyof Typed & string): void
  submit(): void
  reset(values: Typed): void
  /** The last failure, unless it is already shown beside a field. */
  failure: Failure | null
}

export interface FormOptions<Schema extends InputSchema, Typed> {
  /** From the contract, so that the form and the server apply the same rules. */
  schema: Schema
  /** In the order of the fields on screen. */
  initial: Typed
  /** Turns what was typed into what the schema takes. */
  prepare?(typed: Typed): object
  /** Hears each change, as a draft does. */
  onChange?(changes: object): void
  onValid(input: InferType<Schema>): unknown
  /** Of the write that `onValid` starts. */
  failure: Failure | null
}

function toErrors(fields: FieldProblems): FieldErrors {
  return Object.fromEntries(
    Object.entries(fields).map(([name, problem]) => [
      name,
      { type: 'rule', message: JSON.stringify(problem) },
    ]),
  )
}

/** Checks on submit, moves the focus to the first wrong field, and from then on checks as one types. */
export function useForm<Schema extends InputSchema, Typed extends object>(
  options: FormOptions<Schema, Typed>,
): Form<Typed> {
  const { schema, initial, prepare = (typed) => typed, failure } = options
  const { watch, register, setValue, setError, setFocus, handleSubmit, reset, formState } =
    useHookForm<FieldValues>({
      defaultValues: initial,
      resolver(typed) {
        const result = validate(schema, prepare(typed as Typed))
        return result.ok
          ? { values: result.value, errors: {} }
          : { values: {}, errors: toErrors(result.fields) }
      },
    })
  // The focus follows the order of registration, which would otherwise put a nested component's fields last.
  for (const name of Object.keys(initial)) register(name)
  const values = watch() as Typed
  const { errors, isSubmitted } = formState

  useEffect(() => {
    for (const [name, error] of Object.entries(toErrors(failure?.fields ?? {})))
      setError(name, error as object, { shouldFocus: true })
  }, [failure, setError])

  return {
    values,
    reset,
    focus: (name) => setFocus(name),
    submit: () => void handleSubmit((input) => options.onValid(input))(),
    failure: Object.keys(failure?.fields ?? {}).some((name) => name in values) ? null : failure,
    field(name) {
      const { ref } = register(name)
      const message = errors[name]?.message
      return {
        value: values[name],
        problem: typeof message === 'string' ? JSON.parse(message) : undefined,
        ref: (control) => control && ref({ name, focus: () => control.focus() }),
        onChange(value) {
          setValue<string>(name, value, { shouldValidate: isSubmitted })
          options.onChange?.({ [name]: value })
        },
      }
    },
  }
}
