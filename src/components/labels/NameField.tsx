import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';
import { findNameProblem, type NameRule } from '@/lib/labels/names';

interface NameFieldProps extends Partial<ComponentProps<typeof TextField>> {
  value: string;
  rule: NameRule;
  /** An empty or duplicate name is reported only after the user has tried to save. */
  wasSubmitted: boolean;
}

/** A text field that shows how its value breaks `rule`. */
export function NameField({ rule, wasSubmitted, ...props }: NameFieldProps): ReactElement {
  const { t } = useTranslation();
  const problem = findNameProblem(props.value, rule);
  const isReported = problem === 'tooLong' || (problem !== null && wasSubmitted);
  return (
    <TextField
      label={t('library.name.label')}
      returnKeyType="done"
      error={isReported ? t(`library.name.${problem}`, { maximum: rule.maximumLength }) : null}
      {...props}
    />
  );
}
