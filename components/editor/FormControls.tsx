import type { ComponentProps, ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ListRow } from '../ui/ListRow';
import { SegmentedControl, type SegmentedControlProps } from '../ui/SegmentedControl';
import { Stepper } from '../ui/Stepper';
import { Switch } from '../ui/Switch';

// The kit's controls, bound to the value at `name` in the surrounding form.

interface FormRowProps extends Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle'> {
  name: string;
}

export function FormSwitch({ name, label }: { name: string; label: string }): ReactNode {
  const { field } = useController({ name });
  return <Switch label={label} value={field.value} onChange={field.onChange} />;
}

export function FormSwitchRow({ name, ...rowProps }: FormRowProps): ReactNode {
  return <ListRow {...rowProps} trailing={<FormSwitch name={name} label={rowProps.title} />} />;
}

export function FormStepperRow({
  name,
  min,
  max,
  ...rowProps
}: FormRowProps & { min: number; max: number }): ReactNode {
  const { field } = useController({ name });
  const stepper = (
    <Stepper
      label={rowProps.title}
      min={min}
      max={max}
      value={field.value}
      onChange={field.onChange}
    />
  );
  return <ListRow {...rowProps} trailing={stepper} />;
}

export function FormSegmentedControl<Value>({
  name,
  ...props
}: Pick<SegmentedControlProps<Value>, 'label' | 'options'> & { name: string }): ReactNode {
  const { field } = useController({ name });
  return <SegmentedControl {...props} value={field.value} onChange={field.onChange} />;
}
