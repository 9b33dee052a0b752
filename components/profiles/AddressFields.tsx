import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { FieldPair } from '@/components/profiles/FieldPair';
import { TextField } from '@/components/ui/TextField';
import { useProfileField, useProfileForm } from '@/hooks/useProfileForm';
import { parseHost } from '@/utils/hosts/parseHost';

/** Each platform's keyboard that shows digits and a dot at once and also has letters. */
const HOST_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

export function AddressFields({ index }: { index: number }): ReactElement {
  const { getValues } = useProfileForm();
  const host = useProfileField(`targets.${index}.host`, `targets.${index}.port`);
  const port = useProfileField(`targets.${index}.port`, `targets.${index}.login`);

  function showCanonicalAddress(): void {
    const result = parseHost(getValues(`targets.${index}.host`));
    if (!result.isValid) return;
    host.inputProps.onChangeText(result.host);
    if (result.port !== null) port.inputProps.onChangeText(String(result.port));
  }

  function changeHost(text: string): void {
    host.inputProps.onChangeText(text);
    // Other text may be incomplete: the port in "10.20.0.7:80" could go on as 8080.
    if (text.includes('://') && text.trimEnd().endsWith('/')) showCanonicalAddress();
  }

  function finishHost(): void {
    showCanonicalAddress();
    host.inputProps.onBlur();
  }

  return (
    <FieldPair
      widthRatio={2.5}
      firstErrorMessage={host.errorMessage}
      secondErrorMessage={port.errorMessage}
      firstField={
        <TextField
          label="Host"
          placeholder="IP address or name"
          keyboardType={HOST_KEYBOARD_TYPE}
          {...host.inputProps}
          onChangeText={changeHost}
          onBlur={finishHost}
        />
      }
      secondField={
        <TextField
          label="Port"
          keyboardType="number-pad"
          selectTextOnFocus
          {...port.inputProps}
          onFocus={showCanonicalAddress}
        />
      }
    />
  );
}
