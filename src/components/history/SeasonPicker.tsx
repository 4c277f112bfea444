import type { ReactElement } from 'react';
import { PickerField } from '../common';

interface SeasonPickerProps {
  label: string;
  seasonKeys: readonly string[];
  value: string;
  onChange: (seasonKey: string) => void;
}

/** Offers seasons newest first, the chosen one among them even if it has no run. */
export function SeasonPicker({ seasonKeys, ...props }: SeasonPickerProps): ReactElement {
  const keys = [...new Set([...seasonKeys, props.value])].sort().reverse();
  return <PickerField isChip choices={keys.map((key) => ({ value: key, label: key }))} {...props} />;
}
