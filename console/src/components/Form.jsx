import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';
import {
  FormProvider,
  useForm,
  useFormContext,
  useFormState,
} from 'react-hook-form';
import { Button } from './Button.jsx';
import { Notice } from './States.jsx';
import { announce } from './Toast.jsx';

const resolverFor = parsers => typed => {
  const values = { ...typed };
  const errors = {};
  for (const [name, parse] of Object.entries(parsers)) {
    try {
      values[name] = parse(typed[name], values);
    } catch ({ message }) {
      errors[name] = { type: 'parse', message };
    }
  }
  return { values: Object.keys(errors).length > 0 ? {} : values, errors };
};

/**
 * `parsers` turn each field's text into its value, or throw what is wrong with it. `send` gets
 * the values, and a refusal that names a field is shown beside that field. `done` is announced.
 */
export function Form({
  initial,
  parsers = {},
  send,
  done,
  onDone,
  mutationKey,
  children,
}) {
  const form = useForm({
    defaultValues: initial,
    resolver: resolverFor(parsers),
  });
  const { mutateAsync } = useMutation({
    mutationKey,
    mutationFn: values => send(values),
  });
  const failure = form.formState.errors.root?.server;

  async function submit(values) {
    try {
      const result = await mutateAsync(values);
      announce(typeof done === 'function' ? done(result) : done);
      onDone?.(result, form);
    } catch ({ field, message }) {
      const name = field in form.getValues() ? field : 'root.server';
      form.setError(name, { message }, { shouldFocus: true });
    }
  }

  return (
    <FormProvider {...form}>
      <form className="stack" noValidate onSubmit={form.handleSubmit(submit)}>
        {failure && <Notice tone="negative">{failure.message}</Notice>}
        {children}
      </form>
    </FormProvider>
  );
}

export function Field({ name, label, hint, as: Input = 'input', ...rest }) {
  const id = useId();
  const { register } = useFormContext();
  const error = useFormState({ name }).errors[name];
  return (
    <div className={rest.type === 'checkbox' ? 'field tick' : 'field'}>
      <label htmlFor={id}>{label}</label>
      <Input
        id={id}
        autoComplete="off"
        aria-invalid={Boolean(error)}
        aria-describedby={`${id}-note`}
        {...register(name)}
        {...rest}
      />
      <small id={`${id}-note`}>
        {error ? (
          <span className="error" role="alert">
            {error.message}
          </span>
        ) : (
          hint
        )}
      </small>
    </div>
  );
}

/** What is wrong with a value that several fields make up. */
export function FieldError({ name }) {
  const error = useFormState({ name }).errors[name];
  const message = error?.message ?? error?.root?.message;
  return message && <Notice tone="negative">{message}</Notice>;
}

export const Submit = props => (
  <Button
    type="submit"
    kind="primary"
    busy={useFormState().isSubmitting}
    {...props}
  />
);
