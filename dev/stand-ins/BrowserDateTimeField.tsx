import type { DateTimeFieldProps } from '@platetale/mobile/lib/services';
import { colors, fonts, MIN_TOUCH_TARGET } from '@platetale/mobile/lib/theme';
import type { CSSProperties, ReactNode } from 'react';

const INPUT_STYLE: CSSProperties = {
  minHeight: MIN_TOUCH_TARGET,
  padding: 0,
  border: 0,
  background: 'transparent',
  color: colors.text,
  colorScheme: 'dark',
  font: `16px ${fonts.bold}`,
};

export function BrowserDateTimeField({ mode, label, value, onChange }: DateTimeFieldProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={INPUT_STYLE}
    />
  );
}
