import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ExampleTable } from '@/components/import/ExampleTable';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useServices } from '@/hooks/useServices';
import {
  MAX_IMPORT_BYTE_COUNT,
  parseImportFile,
  parseImportText,
  type ImportParseResult,
} from '@/utils/transfer/parseImport';
import type { ParsedImport } from '@/utils/transfer/parseTable';

type SourceError = { title: string; message: string };

type ImportSourceProps = {
  text: string;
  onChangeText: (text: string) => void;
  onParsed: (parsedImport: ParsedImport) => void;
};

export function ImportSource({ text, onChangeText, onParsed }: ImportSourceProps): ReactElement {
  const { files } = useServices();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [error, setError] = useState<SourceError | null>(null);
  const [isPickingFile, setIsPickingFile] = useState(false);

  function showResult(result: ImportParseResult, errorTitle: string): void {
    if (result.isValid) {
      onParsed(result.parsedImport);
      return;
    }
    setError({ title: errorTitle, message: result.message });
    scrollViewRef.current?.scrollTo({ y: 0 });
    AccessibilityInfo.announceForAccessibility(result.message);
  }

  function previewText(): void {
    showResult(parseImportText(text), 'These cells cannot be imported');
  }

  async function pickFile(): Promise<void> {
    setError(null);
    setIsPickingFile(true);
    const result = parseImportFile(await files.pickTextFile(MAX_IMPORT_BYTE_COUNT));
    setIsPickingFile(false);
    if (result) showResult(result, 'This file cannot be imported');
  }

  return (
    <Screen footer={<Button label="Preview" onPress={previewText} />}>
      <ScreenHeader title="Import targets" />
      <ScreenScrollView ref={scrollViewRef}>
        {error && <Banner tone="danger" title={error.title} message={error.message} />}
        <TextField
          label="Spreadsheet cells"
          placeholder="Touch and hold to paste cells"
          multiline
          value={text}
          onChangeText={onChangeText}
        />
        <Button
          label="Choose a CSV file"
          variant="secondary"
          icon={FileSpreadsheet}
          isBusy={isPickingFile}
          onPress={pickFile}
        />
        <SectionHeader title="What the list needs" />
        <Card isPadded>
          <ExampleTable />
          <Text size="caption" color="textMuted">
            Labels and hosts are enough, with or without column names. Columns named Profile, Port,
            Route, Login and Password are used too. You enter what is missing once, in the preview.
          </Text>
        </Card>
      </ScreenScrollView>
      <UnsavedChangesGuard
        hasUnsavedChanges={text.trim() !== ''}
        message="The cells that you pasted have not been imported."
      />
    </Screen>
  );
}
