import {
  useForm as useHookForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';

import type { FailureCode } from '../../api/api-error';
import { useAction } from '../../api/use-action';
import type { Attempt } from '../../api/use-attempt';
import { useDescribeFailure } from '../../i18n/use-describe-failure';

interface Options<Values extends FieldValues> {
  defaultValues: Values;
  send: (values: Values) => Attempt;
  /** The field that each refusal is about. Any other failure shows above the submit button. */
  fieldOf?: Partial<Record<FailureCode, NoInfer<Path<Values>>>>;
}

export type Form<Values extends FieldValues> = ReturnType<typeof useForm<Values>>;

/** A form that validates its fields, sends them once, and puts each refusal beside its field. */
export function useForm<Values extends FieldValues>({
  defaultValues,
  send,
  fieldOf,
}: Options<Values>) {
  const describeFailure = useDescribeFailure();
  const { control, handleSubmit, setError, getValues } = useHookForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
  });

  const { run, isBusy, failure } = useAction((values: Values) =>
    send(values).orTee(({ code }) => {
      const field = fieldOf?.[code];
      if (field) setError(field, { message: describeFailure(code) }, { shouldFocus: true });
    }),
  );

  return {
    control,
    getValues,
    isBusy,
    failure: failure && !fieldOf?.[failure.code] ? failure : undefined,
    submit: () => void handleSubmit((values) => run(values))(),
  };
}
