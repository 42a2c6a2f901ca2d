import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

interface QuantityProps extends TextProps {
  value: string;
  unit: string;
}

/** A number followed by its unit in smaller, secondary text. */
export function Quantity({ value, unit, variant = 'value', ...textProps }: QuantityProps): ReactElement {
  return (
    <Text variant={variant} {...textProps}>
      {value}
      <Text variant="caption" color="secondaryText" isInline>
        {` ${unit}`}
      </Text>
    </Text>
  );
}
