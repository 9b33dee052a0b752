import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { CredentialsSheet } from '@/components/profiles/CredentialsSheet';
import { ProfileNameField } from '@/components/profiles/ProfileNameField';
import { TargetCard } from '@/components/profiles/TargetCard';
import { TargetMenu } from '@/components/profiles/TargetMenu';
import { Button } from '@/components/ui/Button';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { ProfileInputsContext } from '@/contexts/ProfileInputsContext';
import { findTargetError, useProfileForm, type TargetFieldName } from '@/hooks/useProfileForm';
import { useProfileScroll } from '@/hooks/useProfileScroll';
import { useProfileTargets } from '@/hooks/useProfileTargets';
import { MAX_TARGET_COUNT } from '@/utils/profiles/profile';
import type { ProfileFormValues } from '@/utils/profiles/profileForm';
import { SPACING } from '@/utils/theme/tokens';

export type ProfileFieldsHandle = {
  showFirstError: (errors: FieldErrors<ProfileFormValues>) => void;
};

export function ProfileFields({ ref }: { ref: Ref<ProfileFieldsHandle> }): ReactElement {
  const { getValues, setFocus } = useProfileForm();
  const targets = useProfileTargets();
  const { targetKeys, expandedIndex, setExpandedIndex } = targets;
  const targetCount = targetKeys.length;
  const [isEditingCredentials, setIsEditingCredentials] = useState(false);
  const {
    scrollViewRef,
    contentRef,
    expandedCardRef,
    inputs,
    recordViewportHeight,
    scrollToExpandedCard,
  } = useProfileScroll();

  function showTarget(targetIndex: number, fieldToFocus?: TargetFieldName): void {
    setExpandedIndex(targetIndex);
    scrollToExpandedCard(fieldToFocus && `targets.${targetIndex}.${fieldToFocus}`);
  }

  function showFirstError(errors: FieldErrors<ProfileFormValues>): void {
    if (errors.name?.message) {
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
      setFocus('name');
      AccessibilityInfo.announceForAccessibility(errors.name.message);
      return;
    }
    for (const targetIndex of targetKeys.keys()) {
      const error = findTargetError(errors, targetIndex);
      if (!error) continue;
      showTarget(targetIndex, error.fieldName);
      AccessibilityInfo.announceForAccessibility(error.message);
      return;
    }
  }

  useImperativeHandle(ref, () => ({ showFirstError }));

  function toggleTarget(index: number): void {
    if (index === expandedIndex) setExpandedIndex(null);
    else showTarget(index);
  }

  function addTarget(): void {
    targets.appendBlankTarget();
    showTarget(targetCount, 'label');
  }

  function duplicateTarget(index: number): void {
    targets.appendTargetCopy(index);
    showTarget(targetCount);
  }

  function openCredentialsSheet(): void {
    Keyboard.dismiss();
    setIsEditingCredentials(true);
  }

  return (
    <ProfileInputsContext value={inputs}>
      <ScreenScrollView
        ref={scrollViewRef}
        onLayout={recordViewportHeight}
        // Expanding another card closes the keyboard, which would restore the previous offset.
        disableScrollOnKeyboardHide
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ProfileNameField isFirstTargetExpanded={expandedIndex === 0} />
          <SectionHeader title={`Targets · ${targetCount} of ${MAX_TARGET_COUNT}`} />
          {targetKeys.map((key, index) => (
            <View
              key={key}
              ref={index === expandedIndex ? expandedCardRef : null}
              collapsable={false}
            >
              <TargetCard
                index={index}
                isExpanded={index === expandedIndex}
                onToggle={() => toggleTarget(index)}
                menu={
                  <TargetMenu
                    index={index}
                    targetCount={targetCount}
                    onDuplicate={() => duplicateTarget(index)}
                    onMove={(newIndex) => targets.swapTargets(index, newIndex)}
                    onRemove={() => targets.removeTarget(index)}
                  />
                }
              />
            </View>
          ))}
          {targetCount < MAX_TARGET_COUNT ? (
            <Button label="Add target" variant="text" icon={Plus} isCompact onPress={addTarget} />
          ) : (
            <Text size="caption" color="textMuted" style={styles.limitNote}>
              {`A profile holds up to ${MAX_TARGET_COUNT} targets. Put more in another profile.`}
            </Text>
          )}
          {targetCount > 1 && (
            <Button
              label="Set login for all targets"
              variant="text"
              icon={KeyRound}
              isCompact
              onPress={openCredentialsSheet}
            />
          )}
        </View>
      </ScreenScrollView>
      {isEditingCredentials && (
        <CredentialsSheet
          targetCount={targetCount}
          initialLogin={getValues('targets.0.login')}
          onApply={targets.setAllCredentials}
          onClose={() => setIsEditingCredentials(false)}
        />
      )}
    </ProfileInputsContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  limitNote: { paddingVertical: SPACING.sm, textAlign: 'center' },
});
