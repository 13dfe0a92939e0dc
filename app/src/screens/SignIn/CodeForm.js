import { parseSignInCode } from '@potli/rules';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, CODE_LENGTH, CodeBoxes } from '../../components';
import { useParsedForm } from '../../hooks/useParsedForm';
import { ResendCode } from './ResendCode';

/** The sixth digit calls `onCode(code)`. `onResend()` asks for another. */
export function CodeForm({ onCode, onResend }) {
  const { t } = useTranslation('signIn');
  const form = useParsedForm({ code: parseSignInCode }, { code: '' });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
  });
  const verify = form.submit(({ code }) => onCode(code));

  function type(code) {
    field.onChange(code);
    if (code.length === CODE_LENGTH && code !== field.value) {
      verify();
    }
  }

  return (
    <>
      <CodeBoxes
        ref={field.ref}
        label={t('code.label')}
        value={field.value}
        onChangeText={type}
        onSubmitEditing={verify}
        error={fieldState.error?.message}
        autoFocus
      />
      <ResendCode resend={onResend} onResent={form.reset} />
      <Button
        needsNetwork
        label={t('code.verify')}
        loading={form.formState.isSubmitting}
        onPress={verify}
      />
    </>
  );
}
