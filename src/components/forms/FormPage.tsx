import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TitleBarProps } from '../headers/TitleBar';
import { TitledPage } from '../pages/TitledPage';
import { ScrollBody } from '../pages/ScrollBody';
import { Form, type FormProps } from './Form';
import { FormSubmit, type FormSubmitProps } from './FormSubmit';
import { LeaveGuard } from './LeaveGuard';

export interface FormPageProps<Values, Input>
  extends FormProps<Values, Input>, TitleBarProps {
  /** The sticky button, when it is not a plain "Save". */
  submit?: FormSubmitProps;
  /** What has to be in sight on saving, however far the form has scrolled. */
  aboveSubmit?: ReactNode;
}

function FormLeaveGuard(): ReactNode {
  const { dirty, isSubmitting } = useFormikContext();
  return <LeaveGuard isUnsaved={dirty} isSaving={isSubmitting} />;
}

/** A screen that is one form. Navigate away at the end of `onSubmit`. */
export function FormPage<Values extends object, Input>({
  schema,
  initialValues,
  onSubmit,
  submit,
  aboveSubmit,
  children,
  ...titleBar
}: FormPageProps<Values, Input>): ReactNode {
  const { t } = useTranslation();
  return (
    <Form schema={schema} initialValues={initialValues} onSubmit={onSubmit}>
      <TitledPage
        {...titleBar}
        footer={
          <>
            {aboveSubmit}
            <FormSubmit label={t('common.save')} {...submit} />
          </>
        }
      >
        <ScrollBody>{children}</ScrollBody>
      </TitledPage>
      <FormLeaveGuard />
    </Form>
  );
}
