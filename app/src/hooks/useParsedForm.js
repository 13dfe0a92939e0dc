import { Refusal } from '@potli/rules';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../i18n';
import { showError } from '../utils/alerts';

/** A parser that also takes an empty field, as `empty`. */
export const optional = (parse, empty) => text =>
  text?.trim() ? parse(text) : empty;

/** For a form whose fields change: leaves out what was typed in those no longer on show. */
export const onlyFieldsOf = (parsers, values) =>
  Object.fromEntries(Object.keys(parsers).map(name => [name, values[name]]));

const fieldError = error => ({
  type: error.code,
  message: errorMessage(error),
});

function parseAll(parsers, typed) {
  const values = { ...typed };
  const errors = {};
  for (const [name, parse] of Object.entries(parsers)) {
    try {
      values[name] = parse(typed[name] ?? '');
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      errors[name] = fieldError(error);
    }
  }
  return { values: Object.keys(errors).length ? {} : values, errors };
}

/**
 * react-hook-form with a parser from rules/ for each field. `submit(save)` makes the handler that
 * gives `save` the parsed values, and shows what it throws beside the field that the error names.
 */
export function useParsedForm(parsers, defaultValues) {
  const form = useForm({
    defaultValues,
    resolver: typed => parseAll(parsers, typed),
  });
  const isSaving = useRef(false);

  // Errors on show are worded again when the language changes.
  const { language } = useTranslation().i18n;
  const { isSubmitted } = form.formState;
  const reword = useEffectEvent(() => isSubmitted && form.trigger());
  useEffect(() => {
    reword();
  }, [language]);

  function showFailure(error) {
    if (error.field in parsers) {
      form.setError(error.field, fieldError(error), { shouldFocus: true });
    } else {
      showError(error);
    }
  }

  const submit = save => async () => {
    if (!isSaving.current) {
      isSaving.current = true;
      await form
        .handleSubmit(values => save(values))()
        .catch(showFailure);
      isSaving.current = false;
    }
  };
  return { ...form, submit };
}
