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
  const hostProps = useProfileField(`targets.${index}.host`, `targets.${index}.port`);
  const portProps = useProfileField(`targets.${index}.port`, `targets.${index}.login`);

  function showCanonicalAddress(): void {
    const result = parseHost(getValues(`targets.${index}.host`));
    if (!result.isValid) return;
    hostProps.onChangeText(result.host);
    if (result.port !== null) portProps.onChangeText(String(result.port));
  }

  function changeHost(text: string): void {
    hostProps.onChangeText(text);
    // Other text may be incomplete: the port in "10.20.0.7:80" could go on as 8080.
    if (text.includes('://') && text.trimEnd().endsWith('/')) showCanonicalAddress();
  }

  function finishHost(): void {
    showCanonicalAddress();
    hostProps.onBlur();
  }

  return (
    <FieldPair
      widthRatio={2}
      firstField={
        <TextField
          label="Host"
          placeholder="IP address or name"
          keyboardType={HOST_KEYBOARD_TYPE}
          {...hostProps}
          onChangeText={changeHost}
          onBlur={finishHost}
        />
      }
      secondField={
        <TextField
          label="Port"
          keyboardType="number-pad"
          selectTextOnFocus
          {...portProps}
          onFocus={showCanonicalAddress}
        />
      }
    />
  );
}
