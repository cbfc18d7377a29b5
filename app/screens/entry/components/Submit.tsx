import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FailureNotice } from '@/components/FailureNotice';
import { isConnectionFailure } from '@/hooks/failure';
import type { Form } from '@/hooks/useForm';

interface Props {
  form: Pick<Form<unknown>, 'failure' | 'submit' | 'submitting'>;
  label: string;
}

export function Submit({
  form: { failure, submit, submitting },
  label,
}: Props): ReactElement {
  const { t } = useTranslation();
  const retry = failure && isConnectionFailure(failure);
  return (
    <>
      <FailureNotice error={failure} />
      <Button
        icon={retry ? 'refresh' : undefined}
        loading={submitting}
        onPress={submit}
      >
        {retry ? t('common.retry') : label}
      </Button>
    </>
  );
}
