import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAction } from './useAction';

/** `submitForm` validates `form`, then runs `task` with its parsed values. */
export function useFormAction<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  task: (values: Output) => Promise<unknown>,
) {
  const { runTask, isBusy, error } = useAction();
  return { submitForm: () => runTask(form.handleSubmit(task)), isBusy, error };
}
