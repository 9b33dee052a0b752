import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ExampleTable } from '@/components/import/ExampleTable';
import { UnsavedChangesGuard } from '@/components/profiles/UnsavedChangesGuard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useServices';
import {
  MAX_IMPORT_BYTE_COUNT,
  parseImportFile,
  parseImportText,
  type ImportParseResult,
} from '@/utils/transfer/parseImport';
import type { ParsedImport } from '@/utils/transfer/parseTable';

type SourceError = { source: 'text' | 'file'; message: string };

type ImportSourceProps = {
  text: string;
  onChangeText: (text: string) => void;
  onParsed: (parsedImport: ParsedImport) => void;
};

export function ImportSource({ text, onChangeText, onParsed }: ImportSourceProps): ReactElement {
  const { files } = useServices();
  const [error, setError] = useState<SourceError | null>(null);
  const [isPickingFile, setIsPickingFile] = useState(false);

  function showResult(source: SourceError['source'], result: ImportParseResult): void {
    if (result.isValid) {
      onParsed(result.parsedImport);
      return;
    }
    setError({ source, message: result.message });
    AccessibilityInfo.announceForAccessibility(result.message);
  }

  async function pickFile(): Promise<void> {
    setError(null);
    setIsPickingFile(true);
    const result = parseImportFile(await files.pickTextFile(MAX_IMPORT_BYTE_COUNT));
    setIsPickingFile(false);
    if (result) showResult('file', result);
  }

  function changeText(newText: string): void {
    setError(null);
    onChangeText(newText);
  }

  return (
    <Screen
      footer={<Button label="Preview" onPress={() => showResult('text', parseImportText(text))} />}
    >
      <ScreenHeader title="Import targets" />
      <ScreenScrollView>
        <TextField
          label="Spreadsheet cells"
          placeholder="Touch and hold to paste cells"
          multiline
          value={text}
          errorMessage={error?.source === 'text' ? error.message : undefined}
          onChangeText={changeText}
        />
        <Button
          label="Choose a CSV file"
          variant="secondary"
          icon={FileSpreadsheet}
          isBusy={isPickingFile}
          onPress={pickFile}
        />
        {error?.source === 'file' && (
          <Banner tone="danger" title="This file cannot be imported" message={error.message} />
        )}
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
