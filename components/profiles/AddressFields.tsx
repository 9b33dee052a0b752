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
    const isSchemeNew = text.includes('://') && !hostProps.value.includes('://');
    hostProps.onChangeText(text);
    // Only a paste adds a scheme and a host at once. Typed text may be incomplete until the blur.
    if (isSchemeNew) showCanonicalAddress();
  }

  function validateHost(): void {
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
          onBlur={validateHost}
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
